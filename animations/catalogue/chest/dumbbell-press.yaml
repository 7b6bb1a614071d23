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
    decline-dumbbell-bench-press:
      name: Decline Dumbbell Bench Press
      aliases: [Decline Dumbbell Press]
      setup: Hook your legs into a decline bench and lie back with a dumbbell over each shoulder.
    low-incline-dumbbell-bench-press:
      name: Low-Incline Dumbbell Bench Press
      setup: Lie on a bench set to about 15 degrees with a dumbbell over each shoulder.
    neutral-grip-dumbbell-bench-press:
      name: Neutral-Grip Dumbbell Bench Press
      aliases: [Dumbbell Hammer Press]
      setup: Lie on a flat bench with a dumbbell over each shoulder, palms facing each other.
    neutral-grip-incline-dumbbell-press:
      name: Neutral-Grip Incline Dumbbell Press
      aliases: [Incline Dumbbell Hammer Press]
      setup: Lie on an incline bench with a dumbbell over each shoulder, palms facing each other.
    reverse-grip-dumbbell-bench-press:
      name: Reverse-Grip Dumbbell Bench Press
      aliases: [Underhand Dumbbell Bench Press]
      setup: Lie on a flat bench with a dumbbell over each shoulder, palms toward your head.
    stability-ball-dumbbell-press:
      name: Stability Ball Dumbbell Press
      aliases: [Swiss Ball Dumbbell Chest Press]
      setup: Rest your upper back on a ball, lift your hips and hold the dumbbells over your chest.
    kettlebell-bench-press:
      name: Kettlebell Bench Press
      aliases: [Kettlebell Chest Press]
      setup: Lie on a flat bench with a kettlebell over each shoulder, bells behind your wrists.
      equipment: kettlebell

- primary: [chest]
  secondary: [triceps, front_delts, obliques]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Lower the weight to the side of your chest without letting your torso roll.
    - Press it back up until your arm is straight.
  exercises:
    single-arm-dumbbell-bench-press:
      name: Single-Arm Dumbbell Bench Press
      aliases: [One-Arm Dumbbell Bench Press]
      setup: Lie on a flat bench with your feet wide and one dumbbell over your shoulder.
    single-arm-incline-dumbbell-press:
      name: Single-Arm Incline Dumbbell Press
      setup: Lie on an incline bench with your feet wide and one dumbbell over your shoulder.

- primary: [chest]
  secondary: [triceps, front_delts]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Lower one weight to your chest and press it back up while the other stays still.
    - Repeat with the other arm.
  exercises:
    alternating-dumbbell-bench-press:
      name: Alternating Dumbbell Bench Press
      setup: Lie on a flat bench with both dumbbells pressed over your shoulders.
    alternating-incline-dumbbell-press:
      name: Alternating Incline Dumbbell Press
      setup: Lie on an incline bench with both dumbbells pressed over your shoulders.
