- primary: [rear_delts, upper_back]
  secondary: [traps, biceps, rotator_cuff]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Pull toward your upper chest with your elbows out wide.
    - Let your arms straighten slowly.
  exercises:
    dumbbell-rear-delt-row:
      name: Dumbbell Rear Delt Row
      aliases: [Rear Delt Row]
      setup: Hinge forward with a flat back and let two dumbbells hang, palms facing back.
    barbell-rear-delt-row:
      name: Barbell Rear Delt Row
      setup: Hinge until your back is almost level and let the bar hang in a wide overhand grip.
      equipment: barbell
    cable-rear-delt-row:
      name: Cable Rear Delt Row
      aliases: [Cable Row to Neck]
      setup: Sit tall at a low pulley with your feet braced and hold a rope overhand.
      equipment: cable
    chest-supported-rear-delt-row:
      name: Chest-Supported Rear Delt Row
      setup: Lie chest down on an incline bench with two dumbbells hanging, palms facing back.
    suspension-high-row:
      name: Suspension High Row
      aliases: [TRX High Row, Suspension Rear Delt Row]
      setup: Face the anchor and lean back on straight arms, palms down.
      logging: body_weight
      bodyWeightShare: 0.4
      equipment: suspension
