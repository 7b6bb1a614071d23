- primary: [chest]
  secondary: [triceps, front_delts]
  logging: weight_reps
  equipment: band
  steps:
    - Press away from your chest until your arms are straight.
    - Let your hands return slowly.
  exercises:
    band-chest-press:
      name: Band Chest Press
      aliases: [Standing Band Chest Press]
      setup: Anchor a band behind you at chest height and stand with its ends beside your chest.
    incline-band-chest-press:
      name: Incline Band Chest Press
      setup: Anchor a band low behind you and stand with its ends beside your chest.
      steps:
        - Press forward and up until your arms are straight at head height.
        - Let your hands return slowly.
