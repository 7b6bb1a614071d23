- primary: [upper_back, lats]
  secondary: [biceps, rear_delts]
  logging: weight_reps
  equipment: machine
  steps:
    - Pull the handles to your ribs, keeping your chest on the pad.
    - Let them return until your arms are straight.
  exercises:
    seated-machine-row:
      name: Seated Machine Row
      aliases: [Machine Row, Chest-Supported Machine Row]
      setup: Sit with your chest against the pad and reach forward for the handles.
    iso-lateral-row:
      name: Iso-Lateral Row
      aliases: [Plate-Loaded Row, Hammer Strength Row]
      setup: Load both levers evenly, sit with your chest against the pad and take the handles.
    wide-grip-machine-row:
      name: Wide-Grip Machine Row
      aliases: [Machine Upper Back Row]
      setup: Sit with your chest against the pad and take the wide handles overhand, elbows out.
      primary: [upper_back]
      secondary: [rear_delts, lats, biceps]
    iso-lateral-high-row:
      name: Iso-Lateral High Row
      aliases: [Machine High Row, Hammer Strength High Row]
      setup: Sit with your thighs under the pads and your chest supported, and reach up for the handles.
      primary: [lats, upper_back]
    iso-lateral-low-row:
      name: Iso-Lateral Low Row
      aliases: [Machine Low Row, Hammer Strength Low Row]
      setup: Sit with your chest against the pad and reach down and forward for the handles.
      primary: [lats, upper_back]
    single-arm-machine-row:
      name: Single-Arm Machine Row
      aliases: [Single-Arm Iso-Lateral Row]
      setup: Sit with your chest against the pad, take one handle and brace with your other hand.
      steps:
        - Pull the handle to your ribs without turning your torso.
        - Let it return until your arm is straight.
    sled-row:
      name: Sled Row
      setup: Face the sled in a half squat and hold its straps taut with straight arms.
      secondary: [biceps, rear_delts, forearms, quads]
      logging: distance
      equipment: sled
      steps:
        - Pull the straps to your ribs so the sled slides toward you.
        - Step back until they are taut and pull again.
