- primary: [quads, glutes, traps]
  secondary: [hamstrings, lower_back, calves, front_delts, forearms]
  logging: weight_reps
  equipment: barbell
  steps:
    - Drive up hard with your legs and hips, keeping the bar close.
    - Pull under it and catch it on your shoulders in a full squat.
    - Stand up with your elbows high.
  exercises:
    barbell-clean:
      name: Barbell Clean
      aliases: [Clean, Squat Clean, Full Clean]
      setup: Crouch with a flat back and grip the bar on the floor just outside your legs.
    hang-clean:
      name: Hang Clean
      aliases: [Hang Squat Clean]
      setup: Hold the bar just outside your thighs and hinge until it is just above your knees.

- primary: [glutes, hamstrings, traps]
  secondary: [quads, lower_back, calves, front_delts, forearms]
  logging: weight_reps
  equipment: barbell
  steps:
    - Drive up hard with your legs and hips, keeping the weight close.
    - Whip your elbows through and catch it on your shoulders in a quarter squat.
    - Stand tall, then lower the weight.
  exercises:
    power-clean:
      name: Power Clean
      setup: Crouch with a flat back and grip the bar on the floor just outside your legs.
