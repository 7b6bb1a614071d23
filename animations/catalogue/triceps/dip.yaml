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
      aliases: [Dip, Weighted Triceps Dip, Weighted Dip, Parallel Bar Dip, Parallel Bar Triceps Dip]
      setup: Support yourself on parallel bars with straight arms.
    seated-dip-machine:
      name: Seated Dip Machine
      aliases: [Machine Dip, Seated Triceps Press]
      setup: Sit with your thighs under the pads and take the handles at your sides.
      logging: weight_reps
      bodyWeightShare: 0
      equipment: machine
      steps:
        - Push the handles down until your arms are straight.
        - Let them rise until your elbows reach a right angle.
    assisted-triceps-dip:
      name: Assisted Triceps Dip
      aliases: [Assisted Dip]
      setup: Kneel on the machine's pad and hold the dip bars with straight arms.
      logging: assisted
      equipment: machine
    band-assisted-dip:
      name: Band-Assisted Dip
      aliases: [Banded Dip]
      setup: Stretch a band across parallel bars, kneel on it and support yourself on straight arms.
      logging: assisted
      equipment: band
    negative-dip:
      name: Negative Dip
      aliases: [Eccentric Dip]
      setup: Step from a box to straight arms on parallel bars.
      steps:
        - Lower yourself as slowly as you can until your elbows reach a right angle.
        - Put your feet down and step back to the top.
    russian-dip:
      name: Russian Dip
      setup: Support yourself on long parallel bars with straight arms.
      steps:
        - Lower into a dip, then sit back until your forearms lie on the bars.
        - Shift forward onto your hands and press back up.
    korean-dip:
      name: Korean Dip
      setup: Support yourself on straight arms on a single bar that runs behind your hips.
      primary: [triceps, front_delts]
      secondary: [chest, abs]
      steps:
        - Lower yourself in front of the bar as your legs reach back under it.
        - Press back up until your arms are straight.

- primary: [triceps]
  secondary: [front_delts, chest]
  logging: body_weight
  bodyWeightShare: 0.6
  equipment: body_weight
  steps:
    - Bend your elbows straight back to lower your hips.
    - Press back up until your arms are straight.
  exercises:
    bench-dip:
      name: Bench Dip
      aliases: [Weighted Bench Dip]
      setup: Put your hands on the edge of a bench behind you, legs straight and heels on the floor.
    bent-knee-bench-dip:
      name: Bent-Knee Bench Dip
      aliases: [Chair Dip]
      setup: Put your hands on the edge of a bench behind you, knees bent and feet flat.
      bodyWeightShare: 0.5
    feet-elevated-bench-dip:
      name: Feet-Elevated Bench Dip
      setup: Put your hands on the edge of one bench behind you and your heels on another.
      bodyWeightShare: 0.7
    floor-triceps-dip:
      name: Floor Triceps Dip
      aliases: [Crab Dip]
      setup: Sit with your knees bent and your hands on the floor behind you, then lift your hips.
      bodyWeightShare: 0.4

- primary: [triceps]
  secondary: [chest, front_delts, traps, abs]
  logging: time
  equipment: body_weight
  steps:
    - Lock your elbows and push your shoulders down away from your ears.
    - Hold still with your legs together.
  exercises:
    dip-support-hold:
      name: Dip Support Hold
      aliases: [Parallel Bar Support Hold]
      setup: Jump up to straight arms on parallel bars.
    ring-support-hold:
      name: Ring Support Hold
      setup: Jump up to straight arms on two rings and keep them close to your hips.
      secondary: [chest, front_delts, biceps, traps, abs]
      equipment: suspension
