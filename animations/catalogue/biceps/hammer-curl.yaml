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
    seated-hammer-curl:
      name: Seated Hammer Curl
      setup: Sit upright on a bench with a dumbbell hanging at each side, palms facing in.
    incline-hammer-curl:
      name: Incline Hammer Curl
      setup: Lie back on an incline bench with the dumbbells hanging, palms facing in.
    swiss-bar-hammer-curl:
      name: Swiss Bar Hammer Curl
      aliases: [Hammer Bar Curl, Triceps Bar Hammer Curl]
      setup: Stand holding a Swiss bar at your thighs, palms facing each other.
      equipment: barbell
    alternating-hammer-curl:
      name: Alternating Hammer Curl
      setup: Stand with a dumbbell at each side, palms facing in.
      steps:
        - Curl one weight to your shoulder with your thumb on top.
        - Lower it and repeat with the other arm.
    cross-body-hammer-curl:
      name: Cross-Body Hammer Curl
      aliases: [Pinwheel Curl]
      setup: Stand with a dumbbell at each side, palms facing in.
      steps:
        - Curl one weight across your body toward the opposite shoulder.
        - Lower it and repeat with the other arm.
    single-arm-cable-hammer-curl:
      name: Single-Arm Cable Hammer Curl
      setup: Face a low pulley and hold a rope in one hand, palm facing in.
      equipment: cable
      steps:
        - Curl your hand toward your shoulder with your thumb on top.
        - Lower it until your arm is straight.
