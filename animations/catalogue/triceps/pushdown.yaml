- primary: [triceps]
  secondary: []
  logging: weight_reps
  equipment: cable
  steps:
    - Push down until your arms are straight, keeping your elbows at your sides.
    - Let your hands rise back to chest height.
  exercises:
    cable-triceps-pushdown:
      name: Cable Triceps Pushdown
      aliases: [Triceps Pushdown, Straight-Bar Triceps Pushdown, Triceps Pressdown]
      setup: Face a high pulley and hold a straight bar overhand at chest height.
    rope-triceps-pushdown:
      name: Rope Triceps Pushdown
      aliases: [Rope Pushdown, Rope Push-Down, Rope Pressdown]
      setup: Face a high pulley and hold both ends of a rope at chest height.
      steps:
        - Push down and spread the rope until your arms are straight.
        - Let your hands rise and come together, keeping your elbows at your sides.
    v-bar-triceps-pushdown:
      name: V-Bar Triceps Pushdown
      aliases: [V-Bar Pushdown, V-Bar Push-Down]
      setup: Face a high pulley and hold a V-bar overhand at chest height.
    reverse-grip-triceps-pushdown:
      name: Reverse-Grip Triceps Pushdown
      aliases: [Underhand Triceps Pushdown]
      setup: Face a high pulley and hold a straight bar at chest height, palms up.
      secondary: [forearms]
    kneeling-triceps-pushdown:
      name: Kneeling Triceps Pushdown
      setup: Kneel tall facing a high pulley and hold a bar overhand at chest height.
    back-supported-triceps-pushdown:
      name: Back-Supported Triceps Pushdown
      aliases: [Face-Away Triceps Pushdown]
      setup: Stand with your back against a pad under a high pulley and hold the bar at chest height.
    band-triceps-pushdown:
      name: Band Triceps Pushdown
      aliases: [Band Pressdown, Band Triceps Extension]
      setup: Face a band anchored overhead and hold it in both hands at chest height.
      equipment: band
    dual-rope-triceps-pushdown:
      name: Dual-Rope Triceps Pushdown
      aliases: [Long Rope Pushdown]
      setup: Clip two ropes to a high pulley, take one in each hand and lean forward a little.
      steps:
        - Push down until your arms are straight and your hands pass your hips.
        - Let your elbows bend again, keeping them at your sides.
    cross-cable-triceps-extension:
      name: Cross-Cable Triceps Extension
      aliases: [Crossover Triceps Pushdown]
      setup: Face two high pulleys and take each cable in the opposite hand, forearms crossed.
      steps:
        - Straighten your arms down and out to the sides.
        - Let your forearms cross again without moving your elbows.

- primary: [triceps]
  secondary: []
  logging: weight_reps
  equipment: cable
  steps:
    - Push down until your arm is straight, keeping your elbow at your side.
    - Let your hand rise back to chest height.
  exercises:
    single-arm-triceps-pushdown:
      name: Single-Arm Triceps Pushdown
      aliases: [One-Arm Cable Pushdown, Single-Arm Rope Pushdown]
      setup: Face a high pulley and hold one handle at chest height, palm down.
    single-arm-reverse-grip-pushdown:
      name: Single-Arm Reverse-Grip Pushdown
      aliases: [Single-Arm Underhand Triceps Pushdown]
      setup: Face a high pulley and hold one handle at chest height, palm up.
      secondary: [forearms]
    cross-body-cable-triceps-extension:
      name: Cross-Body Cable Triceps Extension
      aliases: [Single-Arm Cross-Body Pushdown]
      setup: Stand side-on to a high pulley and hold the cable in your far hand at your near shoulder.
      steps:
        - Straighten your arm down and across your body.
        - Let your elbow bend again without moving your upper arm.
