- primary: [abs, obliques, front_delts]
  secondary: [glutes, quads, triceps, rotator_cuff]
  logging: weight_reps
  equipment: kettlebell
  steps:
    - Roll to your free elbow, then your hand, and lift your hips.
    - Sweep your straight leg under you to kneel, then stand with the weight overhead.
    - Reverse each step to lie back down.
  exercises:
    kettlebell-turkish-get-up:
      name: Kettlebell Turkish Get-Up
      aliases: [Turkish Get-Up, TGU]
      setup: Lie on your back with a kettlebell pressed up in one hand and that side's knee bent.
    dumbbell-turkish-get-up:
      name: Dumbbell Turkish Get-Up
      equipment: dumbbell
      setup: Lie on your back with a dumbbell pressed up in one hand and that side's knee bent.
    kettlebell-half-get-up:
      name: Kettlebell Half Get-Up
      aliases: [Half Turkish Get-Up]
      primary: [abs, obliques]
      secondary: [front_delts, triceps, rotator_cuff]
      setup: Lie on your back with a kettlebell pressed up in one hand and that side's knee bent.
      steps:
        - Roll to your free elbow, then sit up onto that hand.
        - Lie back down with the kettlebell still above your shoulder.

- primary: [obliques]
  secondary: [hamstrings, glutes, front_delts, rotator_cuff]
  logging: weight_reps
  equipment: kettlebell
  steps:
    - Push your hip out under the weight and slide your free hand down your other leg.
    - Keep your eyes on the weight and stand back up.
  exercises:
    kettlebell-windmill:
      name: Kettlebell Windmill
      aliases: [Windmill]
      setup: Lock a kettlebell overhead and turn both feet away from that side.
    dumbbell-windmill:
      name: Dumbbell Windmill
      equipment: dumbbell
      setup: Lock a dumbbell overhead and turn both feet away from that side.
    kettlebell-bent-press:
      name: Kettlebell Bent Press
      aliases: [Bent Press]
      primary: [obliques, front_delts]
      secondary: [lats, triceps, glutes, rotator_cuff]
      setup: Hold a kettlebell at one shoulder with that elbow pulled back onto your side.
      steps:
        - Turn and fold away under the kettlebell until your arm is straight.
        - Stand up with it overhead.
    kettlebell-arm-bar:
      name: Kettlebell Arm Bar
      primary: [rotator_cuff]
      secondary: [front_delts, upper_back, obliques]
      logging: time
      setup: Lie on your back with a kettlebell pressed up and your other arm overhead on the floor.
      steps:
        - Roll toward your free arm, bringing your top knee across to the floor.
        - Hold with the kettlebell balanced above your shoulder.
