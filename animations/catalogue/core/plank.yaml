- primary: [abs]
  secondary: [obliques, front_delts, glutes]
  logging: time
  equipment: body_weight
  steps:
    - Brace your abs and hold a straight line from head to heels.
    - Breathe steadily and do not let your hips sag.
  exercises:
    plank:
      name: Plank
      aliases: [Forearm Plank, Front Plank, Weighted Plank]
      setup: Rest on your forearms and toes with your elbows under your shoulders.
