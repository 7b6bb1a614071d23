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
    straight-bar-dip:
      name: Straight Bar Dip
      aliases: [Single Bar Dip]
      setup: Support yourself on top of one bar with straight arms and the bar at your hips.
      primary: [chest, triceps]
      secondary: [front_delts, abs]
      steps:
        - Lean over the bar and lower yourself until it meets your lower chest.
        - Press back up until your arms are straight.
    ring-dip:
      name: Ring Dip
      aliases: [Weighted Ring Dip]
      setup: Support yourself on two rings with straight arms held close to your sides.
      primary: [chest, triceps]
      secondary: [front_delts, abs]
      equipment: suspension
    bulgarian-ring-dip:
      name: Bulgarian Ring Dip
      aliases: [Wide Ring Dip]
      setup: Support yourself on two rings with straight arms.
      equipment: suspension
      steps:
        - Let the rings and your elbows move out wide as you lower yourself.
        - Pull the rings back in as you press up.
    gironda-dip:
      name: Gironda Dip
      aliases: [V-Bar Dip, Wide-Grip Dip]
      setup: Support yourself on wide bars with your chin down, back rounded and feet in front of you.
      steps:
        - Lower yourself with your elbows pointing out to the sides.
        - Press back up, keeping the same curved shape.
