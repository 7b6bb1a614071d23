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
