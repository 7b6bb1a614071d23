- primary: [triceps, chest]
  secondary: [front_delts, serratus, abs]
  logging: body_weight
  bodyWeightShare: 0.65
  equipment: body_weight
  steps:
    - Lower your chest with your elbows close to your sides.
    - Push back up until your arms are straight.
  exercises:
    close-grip-push-up:
      name: Close-Grip Push-Up
      aliases: [Narrow Push-Up, Triceps Push-Up]
      setup: Start on your hands and toes with your hands just inside your shoulders.
    diamond-push-up:
      name: Diamond Push-Up
      aliases: [Triangle Push-Up]
      setup: Start on your hands and toes with your thumbs and forefingers touching under your chest.
    knee-diamond-push-up:
      name: Knee Diamond Push-Up
      aliases: [Kneeling Diamond Push-Up]
      setup: Start on your hands and knees with your thumbs and forefingers touching under your chest.
      bodyWeightShare: 0.5
    incline-close-grip-push-up:
      name: Incline Close-Grip Push-Up
      aliases: [Incline Diamond Push-Up]
      setup: Put your hands close together on a bench and walk your feet back until your body is straight.
      bodyWeightShare: 0.5
    decline-diamond-push-up:
      name: Decline Diamond Push-Up
      aliases: [Decline Close-Grip Push-Up]
      setup: Put your toes on a bench and your hands together on the floor under your chest.
      bodyWeightShare: 0.75
    medicine-ball-push-up:
      name: Medicine Ball Push-Up
      aliases: [Close-Grip Medicine Ball Push-Up]
      setup: Start on your toes with both hands on one medicine ball under your chest.
      bodyWeightShare: 0.6
      equipment: medicine_ball
