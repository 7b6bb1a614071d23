- primary: [front_delts]
  secondary: [side_delts, triceps, traps]
  logging: weight_reps
  equipment: machine
  steps:
    - Press up until your arms are straight.
    - Lower your hands back to shoulder height.
  exercises:
    machine-shoulder-press:
      name: Machine Shoulder Press
      aliases: [Seated Machine Shoulder Press, Machine Overhead Press]
      setup: Sit with your back on the pad and hold the handles at shoulder height, palms forward.
    plate-loaded-shoulder-press:
      name: Plate-Loaded Shoulder Press
      aliases:
        [Plate Machine Shoulder Press, Iso-Lateral Shoulder Press, Hammer Strength Shoulder Press]
      setup: Load both levers evenly and sit back with the handles at shoulder height.
