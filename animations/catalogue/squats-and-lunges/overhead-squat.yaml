- primary: [quads, glutes]
  secondary: [front_delts, traps, abs, lower_back]
  logging: weight_reps
  equipment: barbell
  steps:
    - Squat deep, keeping the weight over the middle of your feet.
    - Stand up with the weight still locked overhead.
  exercises:
    barbell-overhead-squat:
      name: Barbell Overhead Squat
      aliases: [Overhead Squat, OHS]
      setup: Lock the bar overhead with a wide grip and stand shoulder-width.
    single-arm-dumbbell-overhead-squat:
      name: Single-Arm Dumbbell Overhead Squat
      aliases: [Dumbbell Overhead Squat]
      secondary: [front_delts, traps, abs, lower_back, obliques]
      equipment: dumbbell
      setup: Lock one dumbbell overhead and hold your other arm out for balance.
    kettlebell-overhead-squat:
      name: Kettlebell Overhead Squat
      secondary: [front_delts, traps, abs, lower_back, obliques]
      equipment: kettlebell
      setup: Lock one kettlebell overhead, resting behind your wrist.
