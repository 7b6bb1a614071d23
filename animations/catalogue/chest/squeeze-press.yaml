- primary: [chest]
  secondary: [triceps, front_delts]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Keep squeezing inward as you press until your arms are straight.
    - Bring the weight back to your chest without easing the squeeze.
  exercises:
    dumbbell-squeeze-press:
      name: Dumbbell Squeeze Press
      aliases: [Hex Press, Dumbbell Crush Press]
      setup: Lie on a flat bench with two dumbbells pushed together on your chest.
    incline-dumbbell-squeeze-press:
      name: Incline Dumbbell Squeeze Press
      aliases: [Incline Hex Press]
      setup: Lie on an incline bench with two dumbbells pushed together on your chest.
    svend-press:
      name: Svend Press
      aliases: [Plate Squeeze Svend Press, Standing Plate Pinch Press]
      setup: Stand with a small plate pressed between your palms at your chest.
      equipment: plate
    lying-plate-press:
      name: Lying Plate Press
      aliases: [Plate Press, Lying Svend Press]
      setup: Lie on a flat bench with a plate pressed between your palms at your chest.
      equipment: plate
