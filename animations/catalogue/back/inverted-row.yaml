- primary: [upper_back, lats]
  secondary: [biceps, rear_delts, forearms, abs]
  logging: body_weight
  bodyWeightShare: 0.6
  equipment: body_weight
  steps:
    - Pull your chest up to your hands without letting your hips sag.
    - Lower yourself until your arms are straight.
  exercises:
    inverted-row:
      name: Inverted Row
      aliases: [Australian Pull-Up, Bodyweight Row, Bodyweight Inverted Row]
      setup: Hang under a waist-high bar with an overhand grip, body straight and heels on the floor.
    underhand-inverted-row:
      name: Underhand Inverted Row
      aliases: [Australian Chin-Up, Reverse-Grip Inverted Row]
      setup: Hang under a waist-high bar with your palms toward your face and your heels on the floor.
    wide-grip-inverted-row:
      name: Wide-Grip Inverted Row
      setup: Hang under a waist-high bar with your hands well outside your shoulders, heels on the floor.
      primary: [upper_back]
      secondary: [lats, rear_delts, biceps, forearms, abs]
    bent-knee-inverted-row:
      name: Bent-Knee Inverted Row
      setup: Hang under a waist-high bar with your knees bent and your feet flat on the floor.
      bodyWeightShare: 0.5
    feet-elevated-inverted-row:
      name: Feet-Elevated Inverted Row
      setup: Hang under a waist-high bar with your heels on a bench and your body level.
      bodyWeightShare: 0.7
    ring-row:
      name: Ring Row
      setup: Hang under two waist-high rings with your body straight and your heels on the floor.
      equipment: suspension
    feet-elevated-ring-row:
      name: Feet-Elevated Ring Row
      setup: Hang under two rings with your heels on a box and your body level.
      bodyWeightShare: 0.7
      equipment: suspension
    suspension-row:
      name: Suspension Row
      aliases: [TRX Row, Suspension Low Row]
      setup: Face the anchor, hold the handles with palms facing and lean back on straight arms.
      bodyWeightShare: 0.45
      equipment: suspension
    single-arm-suspension-row:
      name: Single-Arm Suspension Row
      aliases: [Single-Arm TRX Row]
      setup: Face the anchor with your feet wide, hold one handle and lean back.
      secondary: [biceps, rear_delts, forearms, obliques]
      bodyWeightShare: 0.45
      equipment: suspension
      steps:
        - Pull your chest to your hand, keeping your shoulders square.
        - Lower yourself until your arm is straight.
    suspension-power-pull:
      name: Suspension Power Pull
      aliases: [TRX Power Pull]
      setup: Hold one handle at your chest, lean back and reach your free hand up the strap.
      secondary: [biceps, rear_delts, forearms, obliques]
      bodyWeightShare: 0.45
      equipment: suspension
      steps:
        - Straighten your arm as you turn and reach your free hand toward the floor behind you.
        - Pull and turn back until your free hand reaches up the strap again.
    archer-ring-row:
      name: Archer Ring Row
      aliases: [Archer Row]
      setup: Hang under two rings with your body straight and your heels on the floor.
      equipment: suspension
      steps:
        - Pull toward one ring while your other arm opens straight out to the side.
        - Lower yourself and change sides.
