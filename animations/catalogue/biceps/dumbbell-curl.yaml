- primary: [biceps]
  secondary: [forearms]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Curl the weights to your shoulders, keeping your upper arms still.
    - Lower them until your arms are straight.
  exercises:
    dumbbell-curl:
      name: Dumbbell Curl
      aliases: [Bicep Curl, Standing Dumbbell Curl]
      setup: Stand with a dumbbell at each side, palms forward.
    incline-dumbbell-curl:
      name: Incline Dumbbell Curl
      aliases: [Seated Incline Dumbbell Curl, Incline Curl, Incline Dumbbell Bicep Curl]
      setup: Lie back on a bench set to 45 to 60 degrees with your arms hanging, palms forward.
