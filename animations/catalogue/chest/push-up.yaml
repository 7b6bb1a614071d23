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
    knee-push-up:
      name: Knee Push-Up
      aliases: [Kneeling Push-Up, Modified Push-Up]
      setup: Start on your hands and knees with a straight line from head to knees.
      bodyWeightShare: 0.5
    incline-push-up:
      name: Incline Push-Up
      aliases: [Hands-Elevated Push-Up, Bench Push-Up]
      setup: Put your hands on a bench and walk your feet back until your body is straight.
      bodyWeightShare: 0.5
    wall-push-up:
      name: Wall Push-Up
      setup: Stand a long step from a wall and lean your hands on it at chest height.
      bodyWeightShare: 0.25
    wide-push-up:
      name: Wide Push-Up
      aliases: [Wide-Grip Push-Up]
      setup: Start on your hands and toes with your hands well outside your shoulders.
    deficit-push-up:
      name: Deficit Push-Up
      aliases: [Deep Push-Up]
      setup: Put each hand on a low block so your chest can sink between them.
    parallette-push-up:
      name: Parallette Push-Up
      aliases: [Push-Up on Handles, Neutral-Grip Push-Up]
      setup: Start on your toes holding two parallettes set shoulder-width apart.
    knuckle-push-up:
      name: Knuckle Push-Up
      aliases: [Fist Push-Up]
      setup: Start on your toes and fists with your wrists straight and under your shoulders.
      secondary: [triceps, front_delts, serratus, abs, forearms]
    fingertip-push-up:
      name: Fingertip Push-Up
      setup: Start on your toes and spread fingertips with your palms off the floor.
      secondary: [triceps, front_delts, serratus, abs, forearms]
    staggered-push-up:
      name: Staggered Push-Up
      setup: Start on your hands and toes with one hand ahead of your shoulder and the other behind.
    reverse-grip-push-up:
      name: Reverse-Grip Push-Up
      setup: Start on your hands and toes with your fingers pointing toward your feet.
      secondary: [triceps, front_delts, biceps, abs]
    single-leg-push-up:
      name: Single-Leg Push-Up
      setup: Start on your hands and toes and hold one straight leg off the floor.
      secondary: [triceps, front_delts, serratus, abs, glutes]
      bodyWeightShare: 0.7
    banded-push-up:
      name: Banded Push-Up
      aliases: [Band-Resisted Push-Up, Band Push-Up]
      setup: Run a band across your upper back and pin its ends under your hands.
      equipment: band
    band-assisted-push-up:
      name: Band-Assisted Push-Up
      aliases: [Assisted Push-Up]
      setup: Hang a band from a rack and start on your hands and toes with it under your hips.
      logging: assisted
      equipment: band
    ring-push-up:
      name: Ring Push-Up
      setup: Hold two rings just above the floor with straight arms and your body straight.
      equipment: suspension
    suspension-chest-press:
      name: Suspension Chest Press
      aliases: [TRX Chest Press]
      setup: Face away from the anchor and lean into the handles with straight arms.
      bodyWeightShare: 0.45
      equipment: suspension
    suspension-push-up:
      name: Suspension Push-Up
      aliases: [TRX Push-Up, Feet-Suspended Push-Up]
      setup: Put your feet in the straps and your hands on the floor under your shoulders.
      bodyWeightShare: 0.7
      equipment: suspension
    stability-ball-push-up:
      name: Stability Ball Push-Up
      aliases: [Swiss Ball Push-Up]
      setup: Put your hands on a stability ball and your toes on the floor.
      bodyWeightShare: 0.55
      equipment: stability_ball
    stability-ball-decline-push-up:
      name: Stability Ball Decline Push-Up
      aliases: [Feet-on-Ball Push-Up]
      setup: Put your feet on a stability ball and your hands on the floor.
      bodyWeightShare: 0.75
      equipment: stability_ball
    balance-trainer-push-up:
      name: Balance Trainer Push-Up
      aliases: [BOSU Push-Up]
      setup: Turn a balance trainer dome down and hold the edges of its platform, body straight.
      bodyWeightShare: 0.6
      equipment: other
    uneven-push-up:
      name: Uneven Push-Up
      aliases: [Offset Push-Up, Single-Arm Medicine Ball Push-Up]
      setup: Start on your toes with one hand on a medicine ball and the other on the floor.
      equipment: medicine_ball
    hand-release-push-up:
      name: Hand-Release Push-Up
      setup: Start on your hands and toes with your hands under your shoulders.
      steps:
        - Lower yourself all the way and lift your hands off the floor.
        - Plant them again and push up with your body straight.
    push-up-hold:
      name: Push-Up Hold
      aliases: [Isometric Push-Up, Chaturanga Hold]
      setup: Start on your hands and toes with your hands under your shoulders.
      logging: time
      bodyWeightShare: 0
      steps:
        - Lower your chest until it is just above the floor.
        - Hold there with your body straight.
