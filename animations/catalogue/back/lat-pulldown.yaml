- primary: [lats]
  secondary: [biceps, upper_back, rear_delts]
  logging: weight_reps
  equipment: cable
  steps:
    - Lean back slightly and pull to your upper chest, driving your elbows down.
    - Let your arms straighten overhead again.
  exercises:
    lat-pulldown:
      name: Lat Pulldown
      aliases: [Lat Pull-Down, Front Pulldown]
      setup: Sit with your thighs under the pads and grip the bar overhand, just outside your shoulders.
    wide-grip-lat-pulldown:
      name: Wide-Grip Lat Pulldown
      setup: Sit with your thighs under the pads and grip the bar overhand near its ends.
    close-grip-lat-pulldown:
      name: Close-Grip Lat Pulldown
      aliases: [V-Bar Pulldown, V-Grip Lat Pulldown]
      setup: Sit with your thighs under the pads and hold a V-handle, palms facing each other.

- primary: [lats]
  secondary: [biceps, upper_back, rear_delts]
  logging: weight_reps
  equipment: cable
  steps:
    - Pull your elbow down to your side.
    - Let your arm straighten and your shoulder reach up.
  exercises:
    single-arm-lat-pulldown:
      name: Single-Arm Lat Pulldown
      aliases: [One-Arm Lat Pulldown]
      setup: Sit with your thighs under the pads and hold one handle overhead.

- primary: [lats]
  secondary: [biceps, upper_back, rear_delts]
  logging: weight_reps
  equipment: machine
  steps:
    - Pull the handles down to your shoulders.
    - Let them rise until your arms are straight.
  exercises:
    machine-lat-pulldown:
      name: Machine Lat Pulldown
      setup: Sit with your thighs under the pads and take the lever handles overhand.
