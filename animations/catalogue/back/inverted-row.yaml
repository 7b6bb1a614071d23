- primary: [upper_back, lats]
  secondary: [biceps, rear_delts, forearms, abs]
  logging: body_weight
  bodyWeightShare: 0.6
  equipment: body_weight
  steps:
    - Pull your chest up to your hands without letting your hips sag.
    - Lower yourself until your arms are straight.
  exercises:
    inverted-row:
      name: Inverted Row
      aliases: [Australian Pull-Up, Bodyweight Row, Bodyweight Inverted Row]
      setup: Hang under a waist-high bar with an overhand grip, body straight and heels on the floor.
