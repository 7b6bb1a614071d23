- primary: [rotator_cuff, side_delts]
  secondary: [rear_delts, front_delts, traps, triceps]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Lift your elbows to shoulder height, then turn your forearms until they point up.
    - Press overhead, then reverse each move to the start.
  exercises:
    dumbbell-cuban-press:
      name: Dumbbell Cuban Press
      aliases: [Cuban Press]
      setup: Stand with two light dumbbells in front of your thighs, palms toward you.
    barbell-cuban-press:
      name: Barbell Cuban Press
      setup: Stand with a light bar at your thighs in a wide overhand grip.
      equipment: barbell

- primary: [rotator_cuff]
  secondary: [rear_delts, side_delts, traps]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Keep your elbows at shoulder height and turn your forearms until they point up.
    - Turn them slowly back down.
  exercises:
    dumbbell-scarecrow:
      name: Dumbbell Scarecrow
      aliases: [Dumbbell Cuban Rotation]
      setup: Stand with your elbows out to the sides and a light dumbbell hanging below each.
    barbell-cuban-rotation:
      name: Barbell Cuban Rotation
      setup: Stand with your elbows out to the sides and a light bar hanging below them.
      equipment: barbell
