- primary: [upper_back, lats]
  secondary: [biceps, rear_delts, forearms]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Pull your elbows up and back, keeping your chest on the bench.
    - Lower until your arms are straight.
  exercises:
    chest-supported-dumbbell-row:
      name: Chest-Supported Dumbbell Row
      aliases: [Incline Dumbbell Row, Chest-Supported Incline Row, Chest-Supported Row]
      setup: Lie chest down on an incline bench with a dumbbell hanging from each hand.
    chest-supported-barbell-row:
      name: Chest-Supported Barbell Row
      aliases: [Incline Barbell Row]
      setup: Lie chest down on an incline bench and hold a bar under it overhand.
      equipment: barbell
    barbell-seal-row:
      name: Barbell Seal Row
      aliases: [Seal Row, Bench Pull, Prone Row]
      setup: Lie face down on a high flat bench and grip the bar under it overhand.
      equipment: barbell
    dumbbell-seal-row:
      name: Dumbbell Seal Row
      setup: Lie face down on a high flat bench with a dumbbell hanging from each hand.
    helms-row:
      name: Helms Row
      setup: Hinge forward with your chest on the top end of an incline bench and two dumbbells hanging.
    chest-supported-cable-row:
      name: Chest-Supported Cable Row
      aliases: [Incline Bench Cable Row]
      setup: Lie chest down on an incline bench facing a low pulley and take the handles.
      equipment: cable
    dumbbell-batwing-row:
      name: Dumbbell Batwing Row
      aliases: [Batwing Row]
      setup: Lie face down on a flat bench with a dumbbell in each hand.
      primary: [upper_back]
      secondary: [rear_delts, lats, biceps]
      steps:
        - Pull until your thumbs reach your armpits and squeeze your shoulder blades together.
        - Lower the weights only a short way before the next rep.
