- primary: [upper_back, lats]
  secondary: [biceps, rear_delts, lower_back, forearms]
  logging: weight_reps
  equipment: landmine
  steps:
    - Pull the weight toward your chest, squeezing your shoulder blades together.
    - Lower it until your arms are straight.
  exercises:
    t-bar-row:
      name: T-Bar Row
      aliases: [Landmine Row]
      setup: Straddle the bar, hinge forward and hold a V-handle hooked under its loaded end.
    chest-supported-t-bar-row:
      name: Chest-Supported T-Bar Row
      aliases: [Lying T-Bar Row]
      setup: Lie chest down on the machine's pad and lift the lever off its rest.
      secondary: [biceps, rear_delts, forearms]
      equipment: machine
    machine-t-bar-row:
      name: Machine T-Bar Row
      aliases: [Standing T-Bar Row Machine]
      setup: Stand on the machine's platform, hinge forward and take the close handles.
      equipment: machine
    wide-grip-t-bar-row:
      name: Wide-Grip T-Bar Row
      setup: Straddle the bar, hinge forward and hold a wide handle overhand.
      primary: [upper_back]
      secondary: [lats, rear_delts, biceps, lower_back, forearms]

- primary: [lats, upper_back]
  secondary: [biceps, rear_delts, lower_back, forearms]
  logging: weight_reps
  equipment: landmine
  steps:
    - Pull your elbow up and back without twisting your torso.
    - Lower the bar until your arm is straight.
  exercises:
    meadows-row:
      name: Meadows Row
      aliases: [Barbell Meadows Row]
      setup: Stand side-on to the bar's end in a split stance, hinge and grip the sleeve overhand.
    single-arm-landmine-row:
      name: Single-Arm Landmine Row
      aliases: [One-Arm Barbell Row]
      setup: Stand beside the bar with your back to the pivot, hinge and grip it behind the plates.
