- primary: [chest]
  secondary: [front_delts]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - With your elbows slightly bent, open your arms until they are level with your chest.
    - Bring the weights back together along the same arc.
  exercises:
    dumbbell-fly:
      name: Dumbbell Fly
      aliases: [Dumbbell Chest Fly, Flat Dumbbell Fly]
      setup: Lie on a flat bench with the dumbbells over your chest, palms facing each other.
    incline-dumbbell-fly:
      name: Incline Dumbbell Fly
      aliases: [Incline Dumbbell Chest Fly]
      setup: Lie on a bench set to about 30 degrees with the dumbbells over your chest, palms facing.
