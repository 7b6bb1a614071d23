- primary: [chest]
  secondary: [triceps, front_delts]
  logging: weight_reps
  equipment: cable
  steps:
    - Press away from your chest until your arms are straight and your hands almost meet.
    - Let your hands return to the sides of your chest.
  exercises:
    standing-cable-chest-press:
      name: Standing Cable Chest Press
      aliases: [Cable Chest Press]
      setup: Stand in a split stance with two pulleys behind you and the handles beside your chest.
    seated-cable-chest-press:
      name: Seated Cable Chest Press
      setup: Sit on an upright bench with two pulleys behind you and the handles beside your chest.
    cable-bench-press:
      name: Cable Bench Press
      aliases: [Flat Cable Chest Press]
      setup: Lie on a flat bench between two low pulleys with the handles beside your chest.
    incline-cable-bench-press:
      name: Incline Cable Bench Press
      aliases: [Incline Cable Chest Press]
      setup: Lie on an incline bench between two low pulleys with the handles beside your chest.
    standing-decline-cable-press:
      name: Standing Decline Cable Press
      aliases: [High Cable Chest Press]
      setup: Stand with two high pulleys behind you and the handles beside your chest.
      steps:
        - Press forward and down until your hands meet in front of your waist.
        - Let your hands return to the sides of your chest.
    standing-incline-cable-press:
      name: Standing Incline Cable Press
      aliases: [Low Cable Chest Press]
      setup: Stand with two low pulleys behind you and the handles beside your chest.
      steps:
        - Press forward and up until your hands meet at head height.
        - Let your hands return to the sides of your chest.
    single-arm-cable-chest-press:
      name: Single-Arm Cable Chest Press
      setup: Stand in a split stance with a pulley behind you and its handle beside your chest.
      secondary: [triceps, front_delts, serratus, obliques]
      steps:
        - Press forward until your arm is straight, keeping your hips square.
        - Let your hand return to your chest.
    half-kneeling-cable-chest-press:
      name: Half-Kneeling Cable Chest Press
      setup: Kneel on one knee, facing away from a pulley, with the handle beside your chest on that side.
      secondary: [triceps, front_delts, serratus, obliques]
      steps:
        - Press forward until your arm is straight, keeping your hips square.
        - Let your hand return to your chest.
