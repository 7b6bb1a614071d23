- primary: [chest]
  secondary: [triceps, front_delts]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Lower the weights to the sides of your chest.
    - Press them back up until your arms are straight.
  exercises:
    dumbbell-bench-press:
      name: Dumbbell Bench Press
      aliases: [Flat Dumbbell Bench Press, Dumbbell Chest Press]
      setup: Lie on a flat bench with a dumbbell over each shoulder, palms toward your feet.
    incline-dumbbell-bench-press:
      name: Incline Dumbbell Bench Press
      aliases: [Incline Dumbbell Press, Incline Dumbbell Chest Press]
      setup: Lie on a bench set to 30 to 45 degrees with a dumbbell over each shoulder.
