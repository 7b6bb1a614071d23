- primary: [upper_back, lats]
  secondary: [biceps, rear_delts, lower_back, forearms]
  logging: weight_reps
  equipment: barbell
  steps:
    - Pull the bar to your belly without lifting your torso.
    - Lower it until your arms are straight.
  exercises:
    bent-over-barbell-row:
      name: Bent-Over Barbell Row
      aliases: [Barbell Row, Bent-Over Row]
      setup: Hold the bar overhand and hinge forward with a flat back until it hangs below your knees.
    pendlay-row:
      name: Pendlay Row
      aliases: [Dead-Stop Barbell Row]
      setup: Grip the bar overhand on the floor with your back flat and level.
      steps:
        - Pull the bar quickly to your lower chest without lifting your torso.
        - Return it to the floor after each rep.
