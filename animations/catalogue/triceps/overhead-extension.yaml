- primary: [triceps]
  secondary: [forearms]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Bend your elbows to lower the weight behind your head.
    - Straighten your arms, keeping your elbows close to your ears.
  exercises:
    overhead-dumbbell-triceps-extension:
      name: Overhead Dumbbell Triceps Extension
      aliases:
        [
          Dumbbell Triceps Extension,
          Standing Dumbbell Triceps Extension,
          Overhead Triceps Extension,
        ]
      setup: Stand with one dumbbell overhead, both hands cupped under its top end.
    overhead-barbell-triceps-extension:
      name: Overhead Barbell Triceps Extension
      aliases: [Barbell Triceps Extension, Standing Barbell French Press]
      setup: Stand with the bar overhead in a narrow overhand grip.
      equipment: barbell
