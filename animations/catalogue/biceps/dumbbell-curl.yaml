- primary: [biceps]
  secondary: [forearms]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Curl the weights to your shoulders, keeping your upper arms still.
    - Lower them until your arms are straight.
  exercises:
    dumbbell-curl:
      name: Dumbbell Curl
      aliases: [Bicep Curl, Standing Dumbbell Curl]
      setup: Stand with a dumbbell at each side, palms forward.
    incline-dumbbell-curl:
      name: Incline Dumbbell Curl
      aliases: [Seated Incline Dumbbell Curl, Incline Curl, Incline Dumbbell Bicep Curl]
      setup: Lie back on a bench set to 45 to 60 degrees with your arms hanging, palms forward.
    seated-dumbbell-curl:
      name: Seated Dumbbell Curl
      aliases: [Seated Dumbbell Bicep Curl]
      setup: Sit upright on a bench with a dumbbell hanging at each side, palms forward.
    wide-dumbbell-curl:
      name: Wide Dumbbell Curl
      aliases: [Inner Biceps Curl, No Money Curl]
      setup: Stand with your elbows at your ribs and your palms turned out to the sides.
    lying-dumbbell-curl:
      name: Lying Dumbbell Curl
      aliases: [Flat Bench Dumbbell Curl, Supine Dumbbell Curl]
      setup: Lie on a high flat bench with your arms hanging off its sides, palms up.
    dumbbell-waiter-curl:
      name: Dumbbell Waiter Curl
      aliases: [Waiter Curl]
      setup: Stand with one upright dumbbell, both palms flat under its top end.
      steps:
        - Curl it to your chest, keeping its top end level.
        - Lower it until your arms are almost straight.
    plate-curl:
      name: Plate Curl
      setup: Stand holding a plate by its sides in front of your thighs.
      equipment: plate
      steps:
        - Curl the plate to your chest, keeping your elbows at your sides.
        - Lower it until your arms are straight.
    dumbbell-curl-hold:
      name: Dumbbell Curl Hold
      aliases: [Isometric Biceps Hold]
      setup: Stand with a dumbbell at each side, palms forward.
      logging: time
      steps:
        - Curl the weights until your forearms are level.
        - Hold them there with your elbows at your sides.
    single-arm-dumbbell-curl:
      name: Single-Arm Dumbbell Curl
      aliases: [One-Arm Dumbbell Curl]
      setup: Stand with a dumbbell at one side, palm forward.
      steps:
        - Curl the weight to your shoulder without leaning.
        - Lower it until your arm is straight.
    dumbbell-curl-to-press:
      name: Dumbbell Curl to Press
      aliases: [Bicep Curl to Shoulder Press]
      setup: Stand with a dumbbell at each side, palms forward.
      primary: [biceps, front_delts]
      secondary: [triceps, side_delts, forearms]
      steps:
        - Curl the weights to your shoulders, then turn your palms forward and press overhead.
        - Reverse both moves to the start.

- primary: [biceps]
  secondary: [forearms]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Curl one weight to your shoulder, turning your palm up as it rises.
    - Lower it and repeat with the other arm.
  exercises:
    alternating-dumbbell-curl:
      name: Alternating Dumbbell Curl
      aliases: [Alternating Bicep Curl]
      setup: Stand with a dumbbell at each side, palms facing in.
    seated-alternating-dumbbell-curl:
      name: Seated Alternating Dumbbell Curl
      setup: Sit upright on a bench with a dumbbell hanging at each side, palms facing in.
    alternating-incline-dumbbell-curl:
      name: Alternating Incline Dumbbell Curl
      setup: Lie back on an incline bench with your arms hanging, palms facing in.
