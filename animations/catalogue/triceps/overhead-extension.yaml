- primary: [triceps]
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
    seated-dumbbell-triceps-extension:
      name: Seated Dumbbell Triceps Extension
      aliases: [Seated Overhead Dumbbell Triceps Extension, Dumbbell French Press]
      setup: Sit upright with one dumbbell overhead, both hands cupped under its top end.
    two-dumbbell-overhead-triceps-extension:
      name: Two-Dumbbell Overhead Triceps Extension
      setup: Stand with a dumbbell in each hand overhead, palms facing each other.
    overhead-ez-bar-triceps-extension:
      name: Overhead EZ-Bar Triceps Extension
      aliases: [EZ-Bar Triceps Extension, Standing EZ-Bar French Press]
      setup: Stand with the bar overhead, held overhand on its inner bends.
      equipment: ez_bar
    seated-ez-bar-french-press:
      name: Seated EZ-Bar French Press
      aliases: [French Press, Seated EZ-Bar Triceps Extension]
      setup: Sit upright with the bar overhead, held overhand on its inner bends.
      equipment: ez_bar
    overhead-kettlebell-triceps-extension:
      name: Overhead Kettlebell Triceps Extension
      aliases: [Kettlebell Triceps Extension]
      setup: Stand holding one kettlebell overhead by its horns.
      equipment: kettlebell
    overhead-plate-triceps-extension:
      name: Overhead Plate Triceps Extension
      setup: Stand holding a plate overhead by its sides.
      equipment: plate
    single-arm-overhead-dumbbell-triceps-extension:
      name: Single-Arm Overhead Dumbbell Triceps Extension
      aliases: [Single-Arm Dumbbell Triceps Extension, One-Arm Dumbbell Triceps Extension]
      setup: Sit upright with one dumbbell held straight over your shoulder.
      steps:
        - Bend your elbow to lower the weight behind your head.
        - Straighten your arm, keeping your elbow pointed up.
