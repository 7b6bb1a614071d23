- primary: [chest]
  secondary: [triceps, front_delts]
  logging: weight_reps
  equipment: machine
  steps:
    - Press the handles away until your arms are straight.
    - Let them return until your hands are beside your chest.
  exercises:
    machine-chest-press:
      name: Machine Chest Press
      aliases: [Chest Press, Seated Machine Chest Press]
      setup: Sit with your back on the pad and the handles level with your mid-chest.
    incline-machine-chest-press:
      name: Incline Machine Chest Press
      aliases: [Incline Chest Press]
      setup: Sit back on the inclined pad with the handles level with your upper chest.
    iso-lateral-chest-press:
      name: Iso-Lateral Chest Press
      aliases: [Plate-Loaded Chest Press, Hammer Strength Chest Press]
      setup: Load both levers evenly and sit with the handles level with your mid-chest.
    decline-machine-chest-press:
      name: Decline Machine Chest Press
      aliases:
        [Decline Chest Press, Machine Decline Bench Press, Decline Hammer Strength Chest Press]
      setup: Sit back in a decline press machine with the handles level with your lower chest.
    neutral-grip-machine-chest-press:
      name: Neutral-Grip Machine Chest Press
      aliases: [Close-Grip Machine Chest Press]
      setup: Sit with your back on the pad and take the upright handles, palms facing each other.
    lying-machine-chest-press:
      name: Lying Machine Chest Press
      aliases: [Machine Bench Press, Iso-Lateral Horizontal Bench Press]
      setup: Lie on the machine's flat bench with the handles beside your mid-chest.
    iso-lateral-incline-chest-press:
      name: Iso-Lateral Incline Chest Press
      aliases: [Plate-Loaded Incline Press, Incline Hammer Strength Chest Press]
      setup: Load both levers evenly and sit with the handles level with your upper chest.
    iso-lateral-wide-chest-press:
      name: Iso-Lateral Wide Chest Press
      aliases: [Wide Machine Chest Press]
      setup: Load both levers evenly and sit with the handles well outside your shoulders.
    single-arm-machine-chest-press:
      name: Single-Arm Machine Chest Press
      setup: Sit with your back on the pad and take one handle at chest height.
      secondary: [triceps, front_delts, obliques]
      steps:
        - Press the handle away until your arm is straight.
        - Let it return without turning your shoulders.
