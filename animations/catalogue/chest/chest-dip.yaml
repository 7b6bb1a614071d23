- primary: [chest]
  secondary: [triceps, front_delts]
  logging: body_weight
  bodyWeightShare: 1
  equipment: body_weight
  steps:
    - Lean forward and lower yourself until your shoulders are level with your elbows.
    - Press back up until your arms are straight.
  exercises:
    chest-dip:
      name: Chest Dip
      aliases: [Weighted Chest Dip]
      setup: Support yourself on parallel bars with straight arms and bent knees.
    assisted-chest-dip:
      name: Assisted Chest Dip
      setup: Kneel on the machine's pad and hold the dip bars with straight arms.
      logging: assisted
      equipment: machine
