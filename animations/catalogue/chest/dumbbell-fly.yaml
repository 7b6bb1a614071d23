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
    decline-dumbbell-fly:
      name: Decline Dumbbell Fly
      aliases: [Decline Dumbbell Chest Fly]
      setup: Lie on a decline bench with the dumbbells over your chest, palms facing each other.
    stability-ball-dumbbell-fly:
      name: Stability Ball Dumbbell Fly
      aliases: [Swiss Ball Dumbbell Fly]
      setup: Rest your upper back on a ball, lift your hips and hold the dumbbells over your chest.
    dumbbell-floor-fly:
      name: Dumbbell Floor Fly
      setup: Lie on the floor with your knees bent and the dumbbells over your chest.
      steps:
        - With your elbows slightly bent, open your arms until they touch the floor.
        - Bring the weights back together along the same arc.
    single-arm-dumbbell-fly:
      name: Single-Arm Dumbbell Fly
      setup: Lie on a flat bench with your feet wide and one dumbbell over your chest.
      secondary: [front_delts, obliques]
      steps:
        - With your elbow slightly bent, lower your arm out to chest level.
        - Bring it back up without letting your torso roll.
    dumbbell-fly-press:
      name: Dumbbell Fly Press
      aliases: [Dumbbell Power Fly]
      setup: Lie on a flat bench with the dumbbells over your chest, palms facing each other.
      secondary: [front_delts, triceps]
      steps:
        - Lower the weights out wide in an arc.
        - Bend your elbows to bring them in, then press them back up.
    standing-dumbbell-upward-fly:
      name: Standing Dumbbell Upward Fly
      aliases: [Low-to-High Dumbbell Fly]
      setup: Stand with the dumbbells a little out from your sides, palms forward.
      primary: [chest, front_delts]
      secondary: [biceps]
      steps:
        - Sweep the weights up and in until they meet at chest height.
        - Lower them along the same arc.
    dumbbell-around-the-world:
      name: Dumbbell Around the World
      aliases: [Around the World]
      setup: Lie on a flat bench with the dumbbells beside your hips, palms up.
      steps:
        - Sweep your arms out and around, level with the floor, until they are past your head.
        - Sweep them back to your hips.
