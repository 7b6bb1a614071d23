- primary: [forearms]
  secondary: []
  logging: weight_reps
  equipment: barbell
  steps:
    - Curl your palms toward your forearms, moving only your wrists.
    - Lower the weight slowly.
  exercises:
    behind-the-back-barbell-wrist-curl:
      name: Behind-the-Back Barbell Wrist Curl
      aliases: [Behind-the-Back Bicep Wrist Curl]
      setup: Stand with the bar behind your thighs, palms facing back.
