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
