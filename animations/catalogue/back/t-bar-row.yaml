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
