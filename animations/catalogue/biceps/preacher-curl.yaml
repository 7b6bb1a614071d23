- primary: [biceps]
  secondary: [forearms]
  logging: weight_reps
  equipment: barbell
  steps:
    - Curl toward your shoulders, keeping your upper arms on the pad.
    - Lower slowly until your arms are almost straight.
  exercises:
    barbell-preacher-curl:
      name: Barbell Preacher Curl
      aliases: [Scott Curl]
      setup: Sit at a preacher bench with your arms over the pad and hold the bar underhand.
    machine-preacher-curl:
      name: Machine Preacher Curl
      setup: Sit with your arms over the pad, elbows in line with the pivot, and grip underhand.
      equipment: machine

- primary: [biceps]
  secondary: [forearms]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Curl toward your shoulder, keeping your upper arm on the pad.
    - Lower slowly until your arm is almost straight.
  exercises:
    dumbbell-preacher-curl:
      name: Dumbbell Preacher Curl
      aliases: [Single-Arm Dumbbell Preacher Curl]
      setup: Sit at a preacher bench with one arm over the pad and hold a dumbbell palm up.
