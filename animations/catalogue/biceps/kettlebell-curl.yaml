- primary: [biceps]
  secondary: [forearms]
  logging: weight_reps
  equipment: kettlebell
  steps:
    - Curl up to chest height, keeping your upper arms still.
    - Lower until your arms are straight.
  exercises:
    kettlebell-curl:
      name: Kettlebell Curl
      aliases: [Kettlebell Bicep Curl]
      setup: Stand with a kettlebell hanging from each hand, palms forward.
    kettlebell-goblet-curl:
      name: Kettlebell Goblet Curl
      aliases: [Kettlebell Horn Curl]
      setup: Stand holding one kettlebell by its horns in front of your thighs.
    kettlebell-squat-curl:
      name: Kettlebell Squat Curl
      setup: Sit in a deep squat with your elbows inside your knees and hold a kettlebell by its horns.
      secondary: [forearms, quads, glutes]
