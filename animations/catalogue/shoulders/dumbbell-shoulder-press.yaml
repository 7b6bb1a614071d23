- primary: [front_delts]
  secondary: [side_delts, triceps, traps]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Press the weights up until your arms are straight overhead.
    - Lower them to your shoulders.
  exercises:
    seated-dumbbell-shoulder-press:
      name: Seated Dumbbell Shoulder Press
      aliases:
        [
          Dumbbell Shoulder Press,
          Seated Dumbbell Overhead Press,
          Seated Dumbbell Press,
          Shoulder Press,
        ]
      setup: Sit on an upright bench with a dumbbell at each shoulder, palms forward.
    dumbbell-overhead-press:
      name: Dumbbell Overhead Press
      aliases: [Standing Dumbbell Shoulder Press, Standing Dumbbell Press]
      setup: Stand with a dumbbell at each shoulder, palms forward.
    neutral-grip-dumbbell-shoulder-press:
      name: Neutral-Grip Dumbbell Shoulder Press
      aliases: [Seated Palms-In Dumbbell Press, Hammer Shoulder Press]
      setup: Sit on an upright bench with a dumbbell at each shoulder, palms facing each other.
    standing-neutral-grip-dumbbell-press:
      name: Standing Neutral-Grip Dumbbell Press
      aliases: [Standing Palms-In Dumbbell Press]
      setup: Stand with a dumbbell at each shoulder, palms facing each other.
    high-incline-dumbbell-press:
      name: High-Incline Dumbbell Press
      setup: Lie back on a bench set to about 65 degrees with a dumbbell at each shoulder.
      secondary: [chest, side_delts, triceps]
      steps:
        - Press the weights straight up until your arms are locked.
        - Lower them to your shoulders.
    dumbbell-z-press:
      name: Dumbbell Z Press
      setup: Sit tall on the floor with your legs straight and a dumbbell at each shoulder.
      secondary: [side_delts, triceps, traps, abs]
    tall-kneeling-dumbbell-press:
      name: Tall-Kneeling Dumbbell Press
      aliases: [Kneeling Dumbbell Shoulder Press]
      setup: Kneel tall on both knees with a dumbbell at each shoulder.
      secondary: [side_delts, triceps, traps, abs]
    alternating-dumbbell-shoulder-press:
      name: Alternating Dumbbell Shoulder Press
      aliases: [Alternating Dumbbell Overhead Press]
      setup: Stand with a dumbbell at each shoulder.
      steps:
        - Press one weight overhead and lower it to your shoulder.
        - Repeat with the other arm without leaning.
    plate-overhead-press:
      name: Plate Overhead Press
      aliases: [Plate Shoulder Press]
      setup: Stand holding a plate by its sides at your upper chest.
      equipment: plate
      steps:
        - Press the plate up until your arms are straight overhead.
        - Lower it to your chest.

- primary: [front_delts]
  secondary: [side_delts, triceps, traps]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Open your elbows and press overhead, turning your palms forward as you go.
    - Reverse the turn as you lower the weights.
  exercises:
    arnold-press:
      name: Arnold Press
      aliases: [Seated Arnold Press]
      setup: Sit upright with the dumbbells in front of your shoulders, palms toward you.
    standing-arnold-press:
      name: Standing Arnold Press
      setup: Stand with the dumbbells in front of your shoulders, palms toward you.
    scott-press:
      name: Scott Press
      setup: Sit upright with the dumbbells in front of your face, palms toward you.
      primary: [front_delts, side_delts]
      secondary: [triceps, traps]
      steps:
        - Sweep your elbows out and back as you lift the weights just above head height.
        - Bring them back in front without ever straightening your arms.

- primary: [front_delts]
  secondary: [side_delts, triceps, traps, obliques]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Press the weight overhead without leaning to the side.
    - Lower it to your shoulder.
  exercises:
    single-arm-dumbbell-shoulder-press:
      name: Single-Arm Dumbbell Shoulder Press
      aliases: [Single-Arm Dumbbell Overhead Press, One-Arm Standing Dumbbell Press]
      setup: Stand with one dumbbell at your shoulder.
    half-kneeling-dumbbell-press:
      name: Half-Kneeling Dumbbell Press
      aliases: [Half-Kneeling Shoulder Press]
      setup: Kneel on one knee with a dumbbell at the shoulder on that side.
