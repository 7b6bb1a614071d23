- primary: [front_delts, triceps]
  secondary: [side_delts, traps, serratus, chest]
  logging: body_weight
  bodyWeightShare: 0.7
  equipment: body_weight
  steps:
    - Bend your elbows to lower your head just ahead of your hands.
    - Press back up until your arms are straight.
  exercises:
    pike-push-up:
      name: Pike Push-Up
      aliases: [Pike Pushup]
      setup: Start on your hands and feet with your hips high, so your body forms an upside-down V.
    feet-elevated-pike-push-up:
      name: Feet-Elevated Pike Push-Up
      aliases: [Box Pike Push-Up, Decline Pike Push-Up]
      setup: Put your feet on a box and walk your hands in until your hips are over your shoulders.
      bodyWeightShare: 0.8
    deficit-pike-push-up:
      name: Deficit Pike Push-Up
      aliases: [Parallette Pike Push-Up]
      setup: Hold two parallettes with your feet on a low box and your hips high.
      steps:
        - Bend your elbows until your head sinks below your hands.
        - Press back up until your arms are straight.
    handstand-push-up:
      name: Handstand Push-Up
      aliases: [Wall Handstand Push-Up, Strict Handstand Push-Up, HSPU]
      setup: Kick up to a handstand with your heels resting on a wall.
      bodyWeightShare: 1
    chest-to-wall-handstand-push-up:
      name: Chest-to-Wall Handstand Push-Up
      aliases: [Wall-Facing Handstand Push-Up]
      setup: Walk your feet up a wall into a handstand facing it.
      bodyWeightShare: 1
    deficit-handstand-push-up:
      name: Deficit Handstand Push-Up
      aliases: [Parallette Handstand Push-Up]
      setup: Kick up to a handstand against a wall with your hands on parallettes or blocks.
      bodyWeightShare: 1
      steps:
        - Lower yourself until your head sinks below your hands.
        - Press back up until your arms are straight.
    freestanding-handstand-push-up:
      name: Freestanding Handstand Push-Up
      setup: Kick up to a balanced handstand away from the wall.
      secondary: [side_delts, traps, serratus, chest, abs, forearms]
      bodyWeightShare: 1
    kipping-handstand-push-up:
      name: Kipping Handstand Push-Up
      setup: Kick up to a handstand with your heels on a wall, over a mat.
      secondary: [side_delts, traps, serratus, glutes, quads]
      bodyWeightShare: 1
      steps:
        - Lower your head gently to the mat and draw your knees toward your chest.
        - Kick your legs up as you press to straight arms.
