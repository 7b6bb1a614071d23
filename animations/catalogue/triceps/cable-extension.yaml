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
    high-pulley-overhead-triceps-extension:
      name: High-Pulley Overhead Triceps Extension
      aliases: [Bent-Over Cable Triceps Extension]
      setup: Face away from a high pulley and lean forward in a split stance, rope behind your head.
    straight-bar-overhead-cable-extension:
      name: Straight-Bar Overhead Cable Extension
      setup: Stand facing away from a waist-high pulley with a bar behind your head, elbows pointing up.
    seated-overhead-cable-triceps-extension:
      name: Seated Overhead Cable Triceps Extension
      setup: Sit upright with a low pulley behind you and a rope behind your head, elbows pointing up.
    incline-cable-triceps-extension:
      name: Incline Cable Triceps Extension
      setup: Lie on an incline bench with a low pulley behind you and a bar behind your head.
    kneeling-cable-triceps-extension:
      name: Kneeling Cable Triceps Extension
      setup: Kneel facing away from a high pulley with your elbows on a bench and a bar behind your head.
    overhead-band-triceps-extension:
      name: Overhead Band Triceps Extension
      setup: Stand on a band and hold it behind your head in both hands, elbows pointing up.
      equipment: band
    single-arm-overhead-cable-triceps-extension:
      name: Single-Arm Overhead Cable Triceps Extension
      setup: Stand facing away from a low pulley with the cable in one hand behind your head.
      steps:
        - Straighten your arm overhead without moving your upper arm.
        - Let your elbow bend until your hand is behind your head.
    cable-katana-extension:
      name: Cable Katana Extension
      aliases: [Katana Triceps Extension]
      setup: Stand with two pulleys behind you and the cables crossed behind your head, one in each hand.
      steps:
        - Straighten your arms up and out into a V.
        - Let your elbows bend until your hands are behind your head.
