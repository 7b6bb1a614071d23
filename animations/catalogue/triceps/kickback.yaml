- primary: [triceps]
  secondary: [rear_delts]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Hold your upper arm along your side and straighten your elbow behind you.
    - Bend it back to a right angle.
  exercises:
    dumbbell-triceps-kickback:
      name: Dumbbell Triceps Kickback
      aliases: [Dumbbell Kickback, Triceps Kickback]
      setup: Put one hand and knee on a bench and hold a dumbbell in your other hand, elbow bent.
    cable-triceps-kickback:
      name: Cable Triceps Kickback
      aliases: [Cable Kickback]
      setup: Face a low pulley, hinge forward and hold the cable in one hand, elbow bent.
      equipment: cable
    band-triceps-kickback:
      name: Band Triceps Kickback
      setup: Stand on a band, hinge forward and hold it in one hand, elbow bent.
      equipment: band

- primary: [triceps]
  secondary: [rear_delts]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Hold your upper arms along your sides and straighten both elbows behind you.
    - Bend them back to a right angle.
  exercises:
    two-arm-dumbbell-triceps-kickback:
      name: Two-Arm Dumbbell Triceps Kickback
      aliases: [Double Dumbbell Kickback]
      setup: Hinge forward with a flat back and a dumbbell in each hand, elbows bent.
    incline-dumbbell-triceps-kickback:
      name: Incline Dumbbell Triceps Kickback
      aliases: [Chest-Supported Triceps Kickback]
      setup: Lie chest down on an incline bench with a dumbbell in each hand, elbows bent.
