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
      setup: Face a low pulley, hinge forward and hold the cable in one hand, elbow bent.
      equipment: cable
