- primary: [chest]
  secondary: [triceps, front_delts, serratus, abs]
  logging: body_weight
  bodyWeightShare: 0.65
  equipment: body_weight
  steps:
    - Bend your elbows to lower your chest, keeping your hips in line.
    - Push back up until your arms are straight.
  exercises:
    push-up:
      name: Push-Up
      aliases: [Press-Up, Pushup, Weighted Push-Up]
      setup: Start on your hands and toes with your hands a little wider than your shoulders.
    decline-push-up:
      name: Decline Push-Up
      aliases: [Feet-Elevated Push-Up]
      setup: Put your toes on a bench and your hands on the floor under your shoulders.
      bodyWeightShare: 0.75
