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
