- primary: [glutes, hamstrings]
  secondary: [lower_back, abs, forearms, front_delts]
  logging: weight_reps
  equipment: kettlebell
  steps:
    - Hinge and let the weight swing back between your thighs.
    - Snap your hips forward to float it to chest height.
  exercises:
    kettlebell-swing:
      name: Kettlebell Swing
      aliases: [Russian Kettlebell Swing, Two-Hand Kettlebell Swing]
      setup: Stand shoulder-width and hold a kettlebell in both hands.
    single-arm-kettlebell-swing:
      name: Single-Arm Kettlebell Swing
      aliases: [One-Arm Kettlebell Swing]
      secondary: [lower_back, abs, forearms, front_delts, obliques]
      setup: Stand shoulder-width and hold a kettlebell in one hand.
    double-kettlebell-swing:
      name: Double Kettlebell Swing
      setup: Stand wide and hold a kettlebell in each hand.
    dumbbell-swing:
      name: Dumbbell Swing
      equipment: dumbbell
      setup: Stand shoulder-width and hold one end of a dumbbell in both hands.
    alternating-kettlebell-swing:
      name: Alternating Kettlebell Swing
      aliases: [Hand-to-Hand Swing]
      secondary: [lower_back, abs, forearms, front_delts, obliques]
      setup: Stand shoulder-width and hold a kettlebell in one hand.
      steps:
        - Hinge, then snap your hips forward to float it to chest height.
        - Change hands at the top of each swing.
    american-kettlebell-swing:
      name: American Kettlebell Swing
      aliases: [Overhead Kettlebell Swing]
      secondary: [lower_back, abs, forearms, front_delts, traps]
      setup: Stand shoulder-width and hold a kettlebell in both hands.
      steps:
        - Hinge and let it swing back between your thighs.
        - Snap your hips forward and guide it all the way overhead.
    kettlebell-high-pull:
      name: Kettlebell High Pull
      primary: [glutes, hamstrings, upper_back]
      secondary: [traps, rear_delts, lower_back, forearms]
      setup: Hold a kettlebell in one hand and swing it back between your thighs.
      steps:
        - Snap your hips forward and pull your elbow back at shoulder height.
        - Push the kettlebell away and let it swing down.
    kettlebell-sumo-high-pull:
      name: Kettlebell Sumo High Pull
      aliases: [Kettlebell Sumo Deadlift High Pull]
      primary: [glutes, traps]
      secondary: [quads, hamstrings, side_delts, adductors]
      setup: Stand wide and crouch to grip a kettlebell with both hands.
      steps:
        - Stand fast and pull it to your chest with your elbows high.
        - Lower it to the floor.
