- primary: [triceps]
  secondary: []
  logging: weight_reps
  equipment: cable
  steps:
    - Straighten your arms without moving your upper arms.
    - Let your elbows bend until your hands are behind your head.
  exercises:
    overhead-cable-triceps-extension:
      name: Overhead Cable Triceps Extension
      aliases: [Triceps Extension, Overhead Rope Triceps Extension, Cable French Press]
      setup: Stand facing away from a low pulley with a rope behind your head, elbows pointing up.
