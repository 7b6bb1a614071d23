- primary: [obliques]
  secondary: [abs, glutes]
  logging: weight_reps
  equipment: cable
  steps:
    - Press your hands straight out without letting your torso turn.
    - Bring them slowly back to your chest.
  exercises:
    cable-pallof-press:
      name: Cable Pallof Press
      aliases: [Pallof Press, Anti-Rotation Press]
      setup: Stand side-on to a chest-high pulley and hold the handle at your chest.
    band-pallof-press:
      name: Band Pallof Press
      equipment: band
      setup: Stand side-on to a chest-high anchor and hold the band at your chest.
    half-kneeling-pallof-press:
      name: Half-Kneeling Pallof Press
      setup: Kneel on one knee, side-on to the pulley, and hold the handle at your chest.
    tall-kneeling-pallof-press:
      name: Tall-Kneeling Pallof Press
      setup: Kneel tall on both knees, side-on to the pulley, and hold the handle at your chest.
    overhead-pallof-press:
      name: Overhead Pallof Press
      aliases: [Vertical Pallof Press]
      secondary: [abs, glutes, front_delts]
      setup: Stand side-on to a shoulder-high pulley and hold the handle at your chest.
      steps:
        - Press your hands overhead without leaning toward the pulley.
        - Lower them to your chest.
    pallof-hold:
      name: Pallof Hold
      aliases: [Anti-Rotation Hold]
      logging: time
      setup: Stand side-on to a chest-high pulley and hold the handle in both hands.
      steps:
        - Straighten your arms in front of your chest.
        - Hold without letting your torso turn.
