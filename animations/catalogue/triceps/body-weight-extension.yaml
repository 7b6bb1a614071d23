- primary: [triceps]
  secondary: [abs, lats]
  logging: body_weight
  bodyWeightShare: 0.45
  equipment: body_weight
  steps:
    - Bend only your elbows until your hands are just above your forehead.
    - Straighten your arms to push yourself back, keeping your body in line.
  exercises:
    bodyweight-triceps-extension:
      name: Bodyweight Triceps Extension
      aliases: [Bodyweight Skull Crusher]
      setup: Lean on a waist-high bar with a narrow overhand grip, arms and body straight.
    suspension-triceps-extension:
      name: Suspension Triceps Extension
      aliases: [TRX Triceps Extension, Ring Triceps Extension]
      setup: Face away from the anchor and lean into the handles with your arms straight in front.
      equipment: suspension
    sphinx-push-up:
      name: Sphinx Push-Up
      aliases: [Plank Triceps Extension]
      setup: Start in a forearm plank with your palms flat and your elbows just ahead of your shoulders.
      secondary: [abs, front_delts, chest]
      bodyWeightShare: 0.6
      steps:
        - Press through your palms to lift both elbows until your arms are straight.
        - Lower your elbows softly back to the floor.
    tiger-bend-push-up:
      name: Tiger Bend Push-Up
      aliases: [Russian Push-Up]
      setup: Start on your hands and toes with your hands under your shoulders.
      secondary: [abs, front_delts, chest]
      bodyWeightShare: 0.65
      steps:
        - Lower your chest, then rock back until your forearms lie on the floor.
        - Rock forward onto your hands and push back up.
