- primary: [front_delts]
  secondary: [triceps, traps, serratus, abs, forearms]
  logging: time
  equipment: body_weight
  steps:
    - Push the floor away with straight arms.
    - Hold with your hips stacked over your shoulders and your ribs in.
  exercises:
    wall-handstand-hold:
      name: Wall Handstand Hold
      aliases: [Handstand Hold, Back-to-Wall Handstand]
      setup: Put your hands near a wall and kick up until your heels rest on it.
    chest-to-wall-handstand:
      name: Chest-to-Wall Handstand
      aliases: [Wall-Facing Handstand]
      setup: Walk your feet up a wall and your hands in until you face it upside down.
    freestanding-handstand:
      name: Freestanding Handstand
      aliases: [Handstand]
      setup: Kick up away from the wall and balance by pressing with your fingers.
    box-pike-hold:
      name: Box Pike Hold
      aliases: [Pike Handstand Hold]
      setup: Put your feet on a box and walk your hands in until your torso is upside down.
    handstand-walk:
      name: Handstand Walk
      setup: Kick up to a balanced handstand with clear floor ahead.
      logging: distance
      steps:
        - Let your feet tip slightly past your head.
        - Take short steps with your hands, keeping your arms straight.
    wall-walk:
      name: Wall Walk
      aliases: [Wall Climb]
      setup: Start in a push-up position with your feet against a wall.
      logging: body_weight
      bodyWeightShare: 0.9
      steps:
        - Walk your feet up the wall and your hands toward it until you are almost upright.
        - Walk back down under control.
    handstand-shoulder-tap:
      name: Handstand Shoulder Tap
      setup: Walk your feet up a wall into a handstand facing it.
      logging: body_weight
      bodyWeightShare: 1
      steps:
        - Shift onto one straight arm and touch your free hand to its shoulder.
        - Put it down and change sides.
    handstand-shrug:
      name: Handstand Shrug
      setup: Kick up to a handstand with your heels resting on a wall.
      primary: [traps, serratus]
      secondary: [front_delts, triceps]
      logging: body_weight
      bodyWeightShare: 1
      steps:
        - Keep your elbows locked and let your body sink a little between your shoulders.
        - Push the floor away to grow as tall as you can.
    press-to-handstand:
      name: Press to Handstand
      aliases: [Straddle Press Handstand]
      setup: Stand with your feet wide and your hands flat on the floor in front of them.
      logging: body_weight
      bodyWeightShare: 1
      steps:
        - Lean onto straight arms and lift your hips over your shoulders until your feet float.
        - Sweep your legs out and up into a handstand, then lower them the same way.
