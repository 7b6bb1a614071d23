- primary: [chest]
  secondary: [triceps, front_delts, serratus, abs]
  logging: body_weight
  bodyWeightShare: 0.65
  equipment: body_weight
  steps:
    - Lower your chest, then push hard enough for your hands to leave the floor.
    - Land with soft elbows.
  exercises:
    plyometric-push-up:
      name: Plyometric Push-Up
      aliases: [Plyo Push-Up, Explosive Push-Up]
      setup: Start on your hands and toes with your hands a little wider than your shoulders.
    clap-push-up:
      name: Clap Push-Up
      aliases: [Clapping Push-Up]
      setup: Start on your hands and toes with your hands a little wider than your shoulders.
      steps:
        - Lower your chest, then push off the floor and clap once.
        - Land with your hands apart and your elbows soft.
    incline-plyometric-push-up:
      name: Incline Plyometric Push-Up
      aliases: [Bench Plyo Push-Up]
      setup: Put your hands on a steady bench and walk your feet back until your body is straight.
      bodyWeightShare: 0.5
      steps:
        - Lower your chest, then push hard enough for your hands to leave the bench.
        - Land with soft elbows.
    depth-push-up:
      name: Depth Push-Up
      aliases: [Drop Push-Up]
      setup: Start on your toes with each hand on a low block, wider than your shoulders.
      steps:
        - Drop your hands to the floor between the blocks and bend your elbows.
        - Push up hard and land your hands back on the blocks.
    superman-push-up:
      name: Superman Push-Up
      aliases: [Flying Push-Up]
      setup: Start on your hands and toes with your hands under your shoulders.
      steps:
        - Lower your chest, then launch your hands and feet off the floor and reach forward.
        - Bring your hands back under you and land with soft elbows.
