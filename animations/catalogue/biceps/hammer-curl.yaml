- primary: [biceps, forearms]
  secondary: []
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Curl your hands toward your shoulders with your thumbs on top.
    - Lower them until your arms are straight.
  exercises:
    dumbbell-hammer-curl:
      name: Dumbbell Hammer Curl
      aliases: [Hammer Curl, Neutral-Grip Dumbbell Curl]
      setup: Stand with a dumbbell at each side, palms facing in.
    cable-hammer-curl:
      name: Cable Hammer Curl
      aliases: [Rope Hammer Curl, Rope Cable Curl]
      setup: Face a low pulley and hold both ends of a rope, palms facing each other.
      equipment: cable
    band-hammer-curl:
      name: Band Hammer Curl
      setup: Stand on a band and hold an end at each side, palms facing in.
      equipment: band
