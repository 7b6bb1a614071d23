- primary: [upper_back, lats]
  secondary: [biceps, rear_delts, forearms]
  logging: weight_reps
  equipment: cable
  steps:
    - Pull to your lower ribs, drawing your shoulder blades together.
    - Let your arms straighten without rounding your back.
  exercises:
    seated-cable-row:
      name: Seated Cable Row
      aliases: [V-Grip Seated Cable Row, Close-Grip Seated Cable Row, Seated Row, Cable Row]
      setup: Sit tall at a low pulley with your feet braced and hold a V-handle.
    straight-bar-seated-cable-row:
      name: Straight-Bar Seated Cable Row
      aliases: [Bar-Grip Seated Cable Row, Overhand Seated Cable Row]
      setup: Sit tall with your feet braced and hold a straight bar overhand at shoulder width.
    wide-grip-seated-cable-row:
      name: Wide-Grip Seated Cable Row
      aliases: [Wide-Grip Bar Seated Cable Row]
      setup: Sit tall with your feet braced and hold a long bar overhand, well outside your shoulders.
      primary: [upper_back]
      secondary: [lats, rear_delts, biceps, forearms]
    underhand-seated-cable-row:
      name: Underhand Seated Cable Row
      aliases: [Reverse-Grip Seated Cable Row]
      setup: Sit tall with your feet braced and hold a straight bar with your palms up.
    rope-seated-cable-row:
      name: Rope Seated Cable Row
      aliases: [Seated Rope Row]
      setup: Sit tall at a low pulley with your feet braced and hold both ends of a rope.
    standing-cable-row:
      name: Standing Cable Row
      setup: Stand with soft knees facing a waist-high pulley and hold the handle in both hands.
    bent-over-cable-row:
      name: Bent-Over Cable Row
      setup: Face a low pulley, grip a bar overhand and hinge forward with a flat back.
      secondary: [biceps, rear_delts, lower_back, forearms]
    high-cable-row:
      name: High Cable Row
      aliases: [Seated High Cable Row]
      setup: Sit facing a high pulley, hold the handle in both hands and lean back a little.
    kneeling-high-cable-row:
      name: Kneeling High Cable Row
      aliases: [Kneeling High Pulley Row]
      setup: Kneel a step back from a high pulley and hold both ends of a rope.
    cable-kayak-row:
      name: Cable Kayak Row
      setup: Stand facing a high pulley, lean forward and hold a rope in both hands.
      primary: [lats]
      secondary: [upper_back, obliques, rear_delts, triceps]
      steps:
        - Sweep both hands down past one hip, as if paddling.
        - Let them rise, then sweep to the other side.

- primary: [lats, upper_back]
  secondary: [biceps, rear_delts, obliques]
  logging: weight_reps
  equipment: cable
  steps:
    - Pull the handle to your side, keeping your shoulders square.
    - Let your arm straighten and your shoulder blade slide forward.
  exercises:
    single-arm-cable-row:
      name: Single-Arm Cable Row
      aliases: [Single-Arm Seated Cable Row, One-Arm Cable Row]
      setup: Sit tall at a low pulley with your feet braced and a handle in one hand.
    standing-single-arm-cable-row:
      name: Standing Single-Arm Cable Row
      setup: Stand in a split stance facing a waist-high pulley with a handle in one hand.
    half-kneeling-cable-row:
      name: Half-Kneeling Cable Row
      aliases: [Half-Kneeling Single-Arm Cable Row]
      setup: Kneel on one knee facing a chest-high pulley and take the handle on the side of that knee.
    single-arm-high-cable-row:
      name: Single-Arm High Cable Row
      setup: Stand in a split stance a step back from a high pulley and reach up for one handle.
    single-arm-bent-over-cable-row:
      name: Single-Arm Bent-Over Cable Row
      aliases: [Cable Lawnmower Row]
      setup: Face a low pulley in a split stance, hinge forward and take the handle in one hand.
