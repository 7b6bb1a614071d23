- primary: [triceps]
  secondary: []
  logging: weight_reps
  equipment: cable
  steps:
    - Push down until your arms are straight, keeping your elbows at your sides.
    - Let your hands rise back to chest height.
  exercises:
    cable-triceps-pushdown:
      name: Cable Triceps Pushdown
      aliases: [Triceps Pushdown, Straight-Bar Triceps Pushdown, Triceps Pressdown]
      setup: Face a high pulley and hold a straight bar overhand at chest height.
    rope-triceps-pushdown:
      name: Rope Triceps Pushdown
      aliases: [Rope Pushdown, Rope Push-Down, Rope Pressdown]
      setup: Face a high pulley and hold both ends of a rope at chest height.
      steps:
        - Push down and spread the rope until your arms are straight.
        - Let your hands rise and come together, keeping your elbows at your sides.

- primary: [triceps]
  secondary: []
  logging: weight_reps
  equipment: cable
  steps:
    - Push down until your arm is straight, keeping your elbow at your side.
    - Let your hand rise back to chest height.
  exercises:
    single-arm-triceps-pushdown:
      name: Single-Arm Triceps Pushdown
      aliases: [One-Arm Cable Pushdown, Single-Arm Cable Triceps Extension]
      setup: Face a high pulley and hold one handle at chest height, palm down.
