- primary: [chest]
  secondary: [front_delts, biceps, abs]
  logging: body_weight
  bodyWeightShare: 0.45
  equipment: suspension
  steps:
    - With your elbows slightly bent, open your arms and let your chest sink between them.
    - Squeeze your hands back together, keeping your body straight.
  exercises:
    suspension-chest-fly:
      name: Suspension Chest Fly
      aliases: [TRX Chest Fly]
      setup: Face away from the anchor and lean into the handles with your arms in front of you.
    ring-fly:
      name: Ring Fly
      aliases: [Ring Chest Fly]
      setup: Start in a push-up position on two rings just above the floor.
      bodyWeightShare: 0.65
    slider-chest-fly:
      name: Slider Chest Fly
      aliases: [Sliding Fly]
      setup: Start in a kneeling push-up position with a slider under each hand.
      bodyWeightShare: 0.5
      equipment: other
