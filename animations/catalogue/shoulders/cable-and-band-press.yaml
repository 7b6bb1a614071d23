- primary: [front_delts]
  secondary: [side_delts, triceps, traps]
  logging: weight_reps
  equipment: cable
  steps:
    - Press up until your arms are straight overhead.
    - Lower your hands slowly to your shoulders.
  exercises:
    cable-shoulder-press:
      name: Cable Shoulder Press
      aliases: [Cable Overhead Press, Standing Cable Shoulder Press]
      setup: Stand between two low pulleys with a handle at each shoulder.
    seated-cable-shoulder-press:
      name: Seated Cable Shoulder Press
      setup: Sit on an upright bench between two low pulleys with a handle at each shoulder.
    band-shoulder-press:
      name: Band Shoulder Press
      aliases: [Band Overhead Press]
      setup: Stand on a band and hold an end at each shoulder, palms forward.
      equipment: band

- primary: [front_delts]
  secondary: [side_delts, triceps, traps, obliques]
  logging: weight_reps
  equipment: cable
  steps:
    - Press overhead until your arm is straight, without leaning.
    - Lower your hand slowly to your shoulder.
  exercises:
    single-arm-cable-shoulder-press:
      name: Single-Arm Cable Shoulder Press
      setup: Stand beside a low pulley with its handle at your near shoulder.
