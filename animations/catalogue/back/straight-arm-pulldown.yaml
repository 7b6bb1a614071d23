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
    rope-straight-arm-pulldown:
      name: Rope Straight-Arm Pulldown
      aliases: [Standing Cable Pullover, Cable Pullover, Rope Pullover]
      setup: Face a high pulley, hold both ends of a rope and hinge forward.
    cable-lat-prayer:
      name: Cable Lat Prayer
      aliases: [Kneeling Cable Pullover]
      setup: Kneel facing a high pulley, grip a bar overhand and lean in until your arms are overhead.
      steps:
        - Sweep your straight arms down to your thighs as you lift your chest.
        - Lean forward again as your arms rise.
    band-straight-arm-pulldown:
      name: Band Straight-Arm Pulldown
      aliases: [Band Lat Pushdown]
      setup: Face a band anchored overhead, hold it in both hands and lean forward a little.
      equipment: band
    single-arm-cable-pullover:
      name: Single-Arm Cable Pullover
      aliases: [One-Arm Straight-Arm Pulldown]
      setup: Face a high pulley, hold one handle and lean forward a little.
      steps:
        - With your arm almost straight, sweep your hand down to your hip.
        - Let it rise back to head height.
