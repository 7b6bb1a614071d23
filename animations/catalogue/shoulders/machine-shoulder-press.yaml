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
    neutral-grip-machine-shoulder-press:
      name: Neutral-Grip Machine Shoulder Press
      setup: Sit with your back on the pad and take the parallel handles, palms facing each other.
    reverse-machine-shoulder-press:
      name: Reverse Machine Shoulder Press
      aliases: [Face-In Machine Shoulder Press]
      setup: Sit facing the back pad and hold the handles at shoulder height.
      primary: [front_delts, side_delts]
      secondary: [triceps, traps]
    viking-press:
      name: Viking Press
      setup: Stand facing the machine's lever with its handles at your shoulders, palms facing each other.
