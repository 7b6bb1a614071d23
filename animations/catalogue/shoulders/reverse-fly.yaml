- primary: [rear_delts]
  secondary: [upper_back, traps, rotator_cuff]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - With your elbows slightly bent, open your arms until they are in line with your shoulders.
    - Bring them slowly back together.
  exercises:
    dumbbell-reverse-fly:
      name: Dumbbell Reverse Fly
      aliases:
        [
          Dumbbell Rear Delt Reverse Fly,
          Dumbbell Rear Delt Fly,
          Dumbbell Rear Delt Raise,
          Bent-Over Lateral Raise,
          Reverse Fly,
        ]
      setup: Hinge forward with a flat back and let the dumbbells hang under your chest.
    machine-reverse-fly:
      name: Machine Reverse Fly
      aliases: [Machine Rear Delt Reverse Fly, Machine Rear Delt Fly, Reverse Pec Deck]
      setup: Sit facing the pad and hold the handles in front of you at shoulder height.
      equipment: machine
    cable-reverse-fly:
      name: Cable Reverse Fly
      aliases: [Cable Rear Delt Reverse Fly, Cable Rear Delt Fly, Reverse Cable Crossover]
      setup: Face two pulleys set at shoulder height and take each cable in the opposite hand.
      equipment: cable
