- primary: [biceps]
  secondary: [forearms, abs]
  logging: body_weight
  bodyWeightShare: 0.4
  equipment: suspension
  steps:
    - Keep your elbows high and bend them to bring your forehead to your hands.
    - Lower yourself until your arms are straight.
  exercises:
    suspension-biceps-curl:
      name: Suspension Biceps Curl
      aliases: [TRX Biceps Curl, Ring Biceps Curl]
      setup: Face the anchor and lean back on straight arms, palms up.
    bodyweight-biceps-curl:
      name: Bodyweight Biceps Curl
      aliases: [Inverted Curl]
      setup: Lean back under a chest-high bar with an underhand grip and your body straight.
      equipment: body_weight
    single-arm-suspension-curl:
      name: Single-Arm Suspension Curl
      aliases: [Single-Arm TRX Curl]
      setup: Stand side-on to the anchor, hold one handle in your near hand and lean away.
      secondary: [forearms, obliques]
      steps:
        - Keep your elbow high and curl your hand to your ear to pull yourself upright.
        - Lean away again until your arm is straight.
    pelican-curl:
      name: Pelican Curl
      aliases: [Ring Pelican Curl]
      setup: Face away from the anchor and lean forward with the rings beside your chest.
      secondary: [forearms, chest, front_delts]
      bodyWeightShare: 0.5
      steps:
        - Sink forward slowly as your arms straighten behind you.
        - Bend your elbows to bring the rings back to your chest.
