- primary: [biceps]
  secondary: [forearms]
  logging: weight_reps
  equipment: cable
  steps:
    - Curl your hands toward your shoulders, keeping your upper arms still.
    - Let your arms straighten slowly.
  exercises:
    cable-curl:
      name: Cable Curl
      aliases: [Cable Bicep Curl, Straight-Bar Cable Curl]
      setup: Stand facing a low pulley and hold a bar underhand at your thighs.
    machine-biceps-curl:
      name: Machine Biceps Curl
      aliases: [Machine Curl]
      setup: Sit against the back pad with your elbows at your sides and take the handles underhand.
      equipment: machine
