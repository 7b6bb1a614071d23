- primary: [glutes, hamstrings]
  secondary: [traps, lower_back, biceps, forearms]
  logging: weight_reps
  equipment: kettlebell
  steps:
    - Snap your hips forward and guide the weight up close to your body.
    - Catch it softly at your chest, then let it drop back down.
  exercises:
    kettlebell-clean:
      name: Kettlebell Clean
      aliases: [Single-Arm Kettlebell Clean]
      setup: Hold a kettlebell in one hand and swing it back between your thighs.
    double-kettlebell-clean:
      name: Double Kettlebell Clean
      setup: Stand wide and swing two kettlebells back between your thighs.
    kettlebell-dead-clean:
      name: Kettlebell Dead Clean
      secondary: [traps, lower_back, biceps, forearms, quads]
      setup: Crouch and grip a kettlebell on the floor between your feet with one hand.
    kettlebell-hang-clean:
      name: Kettlebell Hang Clean
      setup: Hinge slightly and let a kettlebell hang still between your knees from one hand.
    kettlebell-bottoms-up-clean:
      name: Kettlebell Bottoms-Up Clean
      primary: [glutes, forearms]
      secondary: [hamstrings, biceps, rotator_cuff]
      setup: Hold a light kettlebell in one hand and swing it back between your thighs.
      steps:
        - Snap your hips forward and catch it upside down in front of your shoulder.
        - Squeeze the handle to balance it, then let it swing down.

- primary: [glutes, hamstrings, front_delts]
  secondary: [traps, lower_back, forearms, abs]
  logging: weight_reps
  equipment: kettlebell
  steps:
    - Snap your hips forward and pull the weight up close to your body.
    - Punch up to lock it out overhead, then guide it back down.
  exercises:
    kettlebell-snatch:
      name: Kettlebell Snatch
      aliases: [Single-Arm Kettlebell Snatch]
      setup: Hold a kettlebell in one hand and swing it back between your thighs.
    double-kettlebell-snatch:
      name: Double Kettlebell Snatch
      setup: Stand wide and swing two kettlebells back between your thighs.
    kettlebell-dead-snatch:
      name: Kettlebell Dead Snatch
      secondary: [traps, lower_back, forearms, abs, quads]
      setup: Crouch and grip a kettlebell on the floor between your feet with one hand.
    kettlebell-half-snatch:
      name: Kettlebell Half Snatch
      setup: Hold a kettlebell in one hand and swing it back between your thighs.
      steps:
        - Snap your hips forward and take it overhead in one motion.
        - Lower it to your chest before the next swing.
