- primary: [triceps]
  secondary: [chest, front_delts]
  logging: body_weight
  bodyWeightShare: 1
  equipment: body_weight
  steps:
    - Keep your torso upright and lower yourself until your elbows reach a right angle.
    - Press back up until your arms are straight.
  exercises:
    triceps-dip:
      name: Triceps Dip
      aliases: [Dip, Weighted Triceps Dip, Weighted Dip, Parallel Bar Dip]
      setup: Support yourself on parallel bars with straight arms.
    seated-dip-machine:
      name: Seated Dip Machine
      aliases: [Machine Dip, Seated Triceps Press]
      setup: Sit with your thighs under the pads and take the handles beside your ribs.
      logging: weight_reps
      bodyWeightShare: 0
      equipment: machine
      steps:
        - Push the handles down until your arms are straight.
        - Let them rise until your elbows reach a right angle.
