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
    ez-bar-preacher-curl:
      name: EZ-Bar Preacher Curl
      aliases: [Preacher Curl]
      setup: Sit at a preacher bench with your arms over the pad and hold the bar underhand on its bends.
      equipment: ez_bar
    cable-preacher-curl:
      name: Cable Preacher Curl
      setup: Sit at a preacher bench facing a low pulley and hold a bar underhand.
      equipment: cable
    two-arm-dumbbell-preacher-curl:
      name: Two-Arm Dumbbell Preacher Curl
      setup: Sit at a preacher bench with both arms over the pad and hold two dumbbells palms up.
      equipment: dumbbell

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
    preacher-hammer-curl:
      name: Preacher Hammer Curl
      setup: Sit at a preacher bench with one arm over the pad and hold a dumbbell thumb up.
      primary: [biceps, forearms]
      secondary: []
    single-arm-machine-preacher-curl:
      name: Single-Arm Machine Preacher Curl
      setup: Sit with one arm over the pad, elbow in line with the pivot, and grip underhand.
      equipment: machine
    single-arm-cable-preacher-curl:
      name: Single-Arm Cable Preacher Curl
      setup: Sit at a preacher bench facing a low pulley and hold one handle palm up.
      equipment: cable
    incline-bench-preacher-curl:
      name: Incline Bench Preacher Curl
      aliases: [Standing Dumbbell Preacher Curl]
      setup: Stand behind an incline bench with one arm down its backrest and a dumbbell palm up.
