- primary: [rear_delts]
  secondary: [upper_back, rotator_cuff, traps, biceps]
  logging: weight_reps
  equipment: cable
  steps:
    - Pull toward your face with high elbows until your hands are beside your ears.
    - Let your arms straighten slowly.
  exercises:
    cable-face-pull:
      name: Cable Face Pull
      aliases: [Face Pull, Rope Face Pull]
      setup: Stand facing a pulley set at head height and hold both ends of a rope.
