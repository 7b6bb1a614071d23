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
    high-hang-clean:
      name: High Hang Clean
      aliases: [Hip Clean]
      setup: Hold the bar at your upper thighs and dip your knees with your torso upright.
    low-hang-clean:
      name: Low Hang Clean
      aliases: [Below-the-Knee Hang Clean]
      setup: Hold the bar just outside your legs and lower it to just below your knees.
    block-clean:
      name: Block Clean
      aliases: [Clean from Blocks]
      setup: Rest the bar on blocks at knee height and grip it just outside your legs.
    dumbbell-squat-clean:
      name: Dumbbell Squat Clean
      equipment: dumbbell
      setup: Crouch with a flat back and hold two dumbbells beside your feet.
      steps:
        - Drive up hard with your legs and hips.
        - Drop under the dumbbells and catch them on your shoulders in a full squat.
        - Stand up tall.
    tall-clean:
      name: Tall Clean
      primary: [traps, quads]
      secondary: [glutes, front_delts, biceps, forearms]
      setup: Stand tall with the bar hanging at your thighs.
      steps:
        - Without a leg drive, pull your elbows up and drop under the bar.
        - Catch it on your shoulders in a full squat and stand.
    split-clean:
      name: Split Clean
      setup: Crouch with a flat back and grip the bar on the floor just outside your legs.
      steps:
        - Drive up hard with your legs and hips.
        - Catch the bar on your shoulders with one foot forward and one back.
        - Step your feet together.
    muscle-clean:
      name: Muscle Clean
      primary: [traps, glutes]
      secondary: [hamstrings, quads, front_delts, biceps, forearms]
      setup: Crouch with a flat back and grip the bar on the floor just outside your legs.
      steps:
        - Stand up fast and pull your elbows high.
        - Turn the bar onto your shoulders without bending your knees again.

- primary: [glutes, quads, traps]
  secondary: [hamstrings, lower_back, calves, front_delts, forearms]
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
    hang-power-clean:
      name: Hang Power Clean
      setup: Hold the bar just outside your thighs and hinge until it is just above your knees.
    block-power-clean:
      name: Block Power Clean
      aliases: [Power Clean from Blocks]
      setup: Rest the bar on blocks at knee height and grip it just outside your legs.
    dumbbell-power-clean:
      name: Dumbbell Power Clean
      aliases: [Dumbbell Clean]
      equipment: dumbbell
      setup: Crouch with a flat back and hold two dumbbells beside your feet.
    dumbbell-hang-clean:
      name: Dumbbell Hang Clean
      aliases: [Dumbbell Hang Power Clean]
      equipment: dumbbell
      setup: Hold two dumbbells at your sides and hinge until they are beside your knees.
    sandbag-clean:
      name: Sandbag Clean
      equipment: other
      setup: Crouch with a flat back and grip the handles of a sandbag at your toes.
      steps:
        - Drive up hard with your legs and hips, keeping the bag close.
        - Roll it over your fists and catch it at your chest in a quarter squat.
        - Stand tall, then lower the bag.
