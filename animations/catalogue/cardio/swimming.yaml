- primary: [lats]
  secondary: [front_delts, triceps, chest, abs, hip_flexors]
  logging: distance
  equipment: body_weight
  steps:
    - Reach forward with each arm in turn and pull it through to your hip.
    - Kick steadily from the hips and turn your head to breathe.
  exercises:
    swimming:
      name: Swimming
      aliases: [Front Crawl, Freestyle Swimming]
      setup: Float face down with your body long and level.
