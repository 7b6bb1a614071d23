- primary: [forearms, biceps]
  secondary: []
  logging: weight_reps
  equipment: barbell
  steps:
    - Curl toward your shoulders with your knuckles on top and your wrists straight.
    - Lower slowly, keeping your upper arms still.
  exercises:
    barbell-reverse-curl:
      name: Barbell Reverse Curl
      aliases: [Reverse Curl, Reverse-Grip Barbell Curl]
      setup: Stand with the bar at your thighs in a shoulder-width overhand grip.
    ez-bar-reverse-curl:
      name: EZ-Bar Reverse Curl
      setup: Stand with the bar at your thighs, held overhand on its bends.
      equipment: ez_bar
    dumbbell-reverse-curl:
      name: Dumbbell Reverse Curl
      aliases: [Reverse-Grip Dumbbell Curl]
      setup: Stand with the dumbbells in front of your thighs, palms toward you.
      equipment: dumbbell
    cable-reverse-curl:
      name: Cable Reverse Curl
      aliases: [Reverse-Grip Cable Curl]
      setup: Stand facing a low pulley and hold a bar overhand at your thighs.
      equipment: cable
    reverse-preacher-curl:
      name: Reverse Preacher Curl
      setup: Sit at a preacher bench with your arms over the pad and hold an EZ bar overhand.
      equipment: ez_bar
    band-reverse-curl:
      name: Band Reverse Curl
      setup: Stand on a band and hold its ends in front of your thighs, palms toward you.
      equipment: band
    reverse-grip-concentration-curl:
      name: Reverse-Grip Concentration Curl
      setup: Sit with one elbow against your inner thigh and hold a dumbbell overhand.
      equipment: dumbbell
      steps:
        - Curl toward your shoulder with your knuckles on top and your wrist straight.
        - Lower the weight until your arm is straight.
