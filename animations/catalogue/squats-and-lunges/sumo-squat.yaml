- primary: [quads, glutes, adductors]
  secondary: [hamstrings]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Lower your hips straight down, pushing your knees out over your toes.
    - Squeeze your glutes and stand up.
  exercises:
    dumbbell-sumo-squat:
      name: Dumbbell Sumo Squat
      aliases: [Sumo Squat, Plie Squat]
      setup: Stand wide with your toes out and let one dumbbell hang from both hands.
    kettlebell-sumo-squat:
      name: Kettlebell Sumo Squat
      equipment: kettlebell
      setup: Stand wide with your toes out and let a kettlebell hang from both hands.
    bodyweight-sumo-squat:
      name: Bodyweight Sumo Squat
      logging: body_weight
      bodyWeightShare: 0.75
      equipment: body_weight
      setup: Stand wide with your toes out and your hands together at your chest.
    deficit-dumbbell-sumo-squat:
      name: Deficit Dumbbell Sumo Squat
      aliases: [Elevated Sumo Squat]
      setup: Stand wide on two steps and let a dumbbell hang between them.
