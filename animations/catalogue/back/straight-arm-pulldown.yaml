- primary: [lats]
  secondary: [triceps, rear_delts, abs]
  logging: weight_reps
  equipment: cable
  steps:
    - With your arms almost straight, sweep your hands down to your thighs.
    - Let them rise back to head height.
  exercises:
    straight-arm-lat-pulldown:
      name: Straight-Arm Lat Pulldown
      aliases: [Straight-Arm Pulldown, Straight-Arm Cable Pushdown, Lat Pushdown]
      setup: Face a high pulley, grip a straight bar overhand and lean forward a little.
