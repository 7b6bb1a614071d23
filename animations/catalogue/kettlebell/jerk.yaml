- primary: [front_delts, quads]
  secondary: [triceps, glutes, calves, traps]
  logging: weight_reps
  equipment: kettlebell
  steps:
    - Dip and drive the weight up with your legs.
    - Dip again to lock it out overhead, then stand.
    - Lower it to your chest.
  exercises:
    kettlebell-jerk:
      name: Kettlebell Jerk
      aliases: [Single-Arm Kettlebell Jerk]
      setup: Hold one kettlebell at your chest, resting on your forearm.
    double-kettlebell-jerk:
      name: Double Kettlebell Jerk
      setup: Hold two kettlebells at your chest, resting on your forearms.

- primary: [glutes, front_delts]
  secondary: [hamstrings, quads, triceps, traps, forearms]
  logging: weight_reps
  equipment: kettlebell
  steps:
    - Snap your hips forward and catch the weight at your chest.
    - Dip, drive it up and dip again to lock it out.
    - Stand tall, then lower it to your chest and into the next swing.
  exercises:
    kettlebell-clean-and-jerk:
      name: Kettlebell Clean and Jerk
      setup: Hold a kettlebell in one hand and swing it back between your thighs.
    double-kettlebell-clean-and-jerk:
      name: Double Kettlebell Clean and Jerk
      aliases: [Kettlebell Long Cycle]
      setup: Stand wide and swing two kettlebells back between your thighs.

- primary: [glutes, front_delts]
  secondary: [hamstrings, triceps, traps, forearms]
  logging: weight_reps
  equipment: kettlebell
  steps:
    - Snap your hips forward and catch the weight at your chest.
    - Press it overhead with your legs straight.
    - Lower it to your chest and into the next swing.
  exercises:
    kettlebell-clean-and-press:
      name: Kettlebell Clean and Press
      setup: Hold a kettlebell in one hand and swing it back between your thighs.
    double-kettlebell-clean-and-press:
      name: Double Kettlebell Clean and Press
      setup: Stand wide and swing two kettlebells back between your thighs.
