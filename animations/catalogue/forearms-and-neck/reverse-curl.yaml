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
