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
