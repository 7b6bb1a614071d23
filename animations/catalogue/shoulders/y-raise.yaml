- primary: [traps, side_delts]
  secondary: [rear_delts, rotator_cuff, serratus]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Raise your almost straight arms up and out until they form a Y with your body.
    - Lower them slowly.
  exercises:
    incline-dumbbell-y-raise:
      name: Incline Dumbbell Y Raise
      aliases: [Dumbbell Y Raise, Chest-Supported Y Raise, Y Raise]
      setup: Lie chest down on an incline bench with two light dumbbells hanging, thumbs forward.
    standing-dumbbell-y-raise:
      name: Standing Dumbbell Y Raise
      setup: Stand with two light dumbbells in front of your thighs, thumbs forward.
      secondary: [front_delts, rotator_cuff, serratus]
    cable-y-raise:
      name: Cable Y Raise
      setup: Face two low pulleys and take each cable in the opposite hand.
      equipment: cable
    band-y-raise:
      name: Band Y Raise
      setup: Face a band anchored at knee height and hold an end in each hand.
      equipment: band
    suspension-y-fly:
      name: Suspension Y Fly
      aliases: [TRX Y Fly, Suspension Y Raise]
      setup: Face the anchor and lean back with your arms straight in front of you.
      primary: [rear_delts, traps]
      secondary: [side_delts, rotator_cuff, upper_back]
      logging: body_weight
      bodyWeightShare: 0.3
      equipment: suspension
      steps:
        - Pull your straight arms up and out into a Y to bring yourself upright.
        - Lean back again as your arms come forward.
    trap-3-raise:
      name: Trap-3 Raise
      aliases: [Single-Arm Lower Trap Raise]
      setup: Hinge forward with your head on one forearm on a bench and a light dumbbell hanging.
      primary: [traps]
      secondary: [rear_delts, upper_back, rotator_cuff]
      steps:
        - Draw your shoulder blade back, then raise your straight arm up and slightly out.
        - Lower it slowly.
