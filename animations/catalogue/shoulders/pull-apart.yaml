- primary: [rear_delts, upper_back]
  secondary: [traps, rotator_cuff]
  logging: weight_reps
  equipment: band
  steps:
    - With straight arms, pull your hands apart until the band meets your chest.
    - Let them come slowly back together.
  exercises:
    band-pull-apart:
      name: Band Pull-Apart
      aliases: [Band Pullapart]
      setup: Stand holding a band in front of you at shoulder height, palms down.
    diagonal-band-pull-apart:
      name: Diagonal Band Pull-Apart
      setup: Stand holding a band in front of you at shoulder height.
      steps:
        - Pull one hand up and out and the other down and out, arms straight.
        - Return to the middle and change diagonals.
    overhead-band-pull-apart:
      name: Overhead Band Pull-Apart
      setup: Stand holding a band overhead with straight arms.
      secondary: [traps, rotator_cuff, lats]
      steps:
        - Pull your hands out and down until they reach shoulder height.
        - Let them rise back overhead.
