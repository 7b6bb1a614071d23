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
    seated-cable-face-pull:
      name: Seated Cable Face Pull
      setup: Sit facing a pulley at head height with your feet braced and hold both ends of a rope.
    half-kneeling-face-pull:
      name: Half-Kneeling Face Pull
      aliases: [Kneeling Face Pull]
      setup: Kneel on one knee facing a high pulley and hold both ends of a rope.
    lying-cable-face-pull:
      name: Lying Cable Face Pull
      aliases: [Supine Face Pull]
      setup: Lie on your back with your feet toward a high pulley and hold both ends of a rope.
    band-face-pull:
      name: Band Face Pull
      setup: Stand facing a band anchored at head height and hold it in both hands.
      equipment: band
    dumbbell-face-pull:
      name: Dumbbell Face Pull
      setup: Hinge forward with a flat back and let two light dumbbells hang, palms facing back.
      equipment: dumbbell
    suspension-face-pull:
      name: Suspension Face Pull
      aliases: [TRX Face Pull, Ring Face Pull]
      setup: Face the anchor and lean back on straight arms, palms down.
      logging: body_weight
      bodyWeightShare: 0.35
      equipment: suspension
    face-pull-to-overhead-press:
      name: Face Pull to Overhead Press
      setup: Stand facing a pulley set at head height and hold both ends of a rope.
      primary: [rear_delts, traps]
      secondary: [upper_back, rotator_cuff, side_delts]
      steps:
        - Pull until your hands are beside your ears, then press them overhead.
        - Lower them to your ears and let your arms straighten in front.
