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
    barbell-wrist-curl:
      name: Barbell Wrist Curl
      aliases: [Wrist Curl, Seated Palms-Up Barbell Wrist Curl]
      setup: Sit with your forearms on your thighs and hold the bar past your knees, palms up.
    dumbbell-wrist-curl:
      name: Dumbbell Wrist Curl
      aliases: [Seated Palms-Up Wrist Curl]
      setup: Sit with your forearms on your thighs and hold two dumbbells past your knees, palms up.
      equipment: dumbbell
    cable-wrist-curl:
      name: Cable Wrist Curl
      setup: Sit facing a low pulley with your forearms on your thighs and hold a bar palms up.
      equipment: cable
    barbell-wrist-curl-over-bench:
      name: Barbell Wrist Curl Over Bench
      setup: Kneel with your forearms across a bench and hold the bar past its edge, palms up.
    standing-dumbbell-wrist-curl:
      name: Standing Dumbbell Wrist Curl
      setup: Stand with a dumbbell at each side, palms facing in.
      equipment: dumbbell
    barbell-finger-curl:
      name: Barbell Finger Curl
      aliases: [Finger Curl]
      setup: Sit with your forearms on your thighs and hold the bar past your knees, palms up.
      steps:
        - Open your hands and let the bar roll down to your fingertips.
        - Close your fingers to roll it back into your palms.
    band-wrist-curl:
      name: Band Wrist Curl
      setup: Sit with a band under your foot and hold it palm up, forearm on your thigh.
      equipment: band
      steps:
        - Curl your palm toward your forearm, moving only your wrist.
        - Lower it slowly.

- primary: [forearms]
  secondary: []
  logging: weight_reps
  equipment: barbell
  steps:
    - Lift your knuckles as high as you can, moving only your wrists.
    - Lower them slowly.
  exercises:
    barbell-reverse-wrist-curl:
      name: Barbell Reverse Wrist Curl
      aliases: [Reverse Wrist Curl, Seated Barbell Wrist Extension, Palms-Down Barbell Wrist Curl]
      setup: Sit with your forearms on your thighs and hold the bar past your knees, palms down.
    dumbbell-reverse-wrist-curl:
      name: Dumbbell Reverse Wrist Curl
      aliases: [Dumbbell Wrist Extension, Palms-Down Dumbbell Wrist Curl]
      setup: Sit with your forearms on your thighs and hold two dumbbells past your knees, palms down.
      equipment: dumbbell
    cable-reverse-wrist-curl:
      name: Cable Reverse Wrist Curl
      aliases: [Cable Wrist Extension]
      setup: Sit facing a low pulley with your forearms on your thighs and hold a bar palms down.
      equipment: cable
    wrist-roller:
      name: Wrist Roller
      setup: Stand holding the roller in front of you, palms down, with the weight hanging on its cord.
      secondary: [front_delts]
      equipment: other
      steps:
        - Turn the roller one hand at a time to wind the weight to the top.
        - Unwind it slowly.
