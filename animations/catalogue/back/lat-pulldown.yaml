- primary: [lats]
  secondary: [biceps, upper_back, rear_delts]
  logging: weight_reps
  equipment: cable
  steps:
    - Lean back slightly and pull to your upper chest, driving your elbows down.
    - Let your arms straighten overhead again.
  exercises:
    lat-pulldown:
      name: Lat Pulldown
      aliases: [Lat Pull-Down, Front Pulldown]
      setup: Sit with your thighs under the pads and grip the bar overhand, just outside your shoulders.
    wide-grip-lat-pulldown:
      name: Wide-Grip Lat Pulldown
      setup: Sit with your thighs under the pads and grip the bar overhand near its ends.
    close-grip-lat-pulldown:
      name: Close-Grip Lat Pulldown
      aliases: [V-Bar Pulldown, V-Grip Lat Pulldown]
      setup: Sit with your thighs under the pads and hold a V-handle, palms facing each other.
    reverse-grip-lat-pulldown:
      name: Reverse-Grip Lat Pulldown
      aliases: [Underhand Lat Pulldown, Supinated Lat Pulldown]
      setup: Sit with your thighs under the pads and grip the bar at shoulder width, palms toward you.
    neutral-grip-lat-pulldown:
      name: Neutral-Grip Lat Pulldown
      aliases: [Parallel-Grip Lat Pulldown]
      setup: Sit with your thighs under the pads and hold a wide bar by its parallel handles.
    rope-lat-pulldown:
      name: Rope Lat Pulldown
      setup: Sit with your thighs under the pads and hold both ends of a rope overhead.
    dual-cable-lat-pulldown:
      name: Dual-Cable Lat Pulldown
      aliases: [Dual-Handle Lat Pulldown]
      setup: Sit under two high pulleys with a separate handle in each hand.
    kneeling-lat-pulldown:
      name: Kneeling Lat Pulldown
      aliases: [Tall-Kneeling Cable Pulldown]
      setup: Kneel on both knees facing a high pulley and grip the bar overhand.
    standing-lat-pulldown:
      name: Standing Lat Pulldown
      setup: Stand facing a high pulley with your knees bent and grip the bar overhand.
    band-lat-pulldown:
      name: Band Lat Pulldown
      aliases: [Kneeling Band Pulldown]
      setup: Anchor a band overhead, kneel under it and hold an end in each hand, palms forward.
      equipment: band
    underhand-band-lat-pulldown:
      name: Underhand Band Lat Pulldown
      aliases: [Reverse-Grip Band Pulldown]
      setup: Anchor a band overhead, kneel under it and hold its ends with your palms toward you.
      equipment: band
    behind-the-neck-lat-pulldown:
      name: Behind-the-Neck Lat Pulldown
      setup: Sit upright with your thighs under the pads and take a wide overhand grip.
      steps:
        - Pull the bar down behind your head to about ear level.
        - Let your arms straighten overhead again.
    cross-cable-lat-pulldown:
      name: Cross-Cable Lat Pulldown
      aliases: [Crossover Lat Pulldown]
      setup: Kneel between two high pulleys and take each cable in the opposite hand.
      steps:
        - Pull your elbows down and out to your sides, uncrossing your arms.
        - Let your arms rise and cross again.
    chest-supported-lat-pulldown:
      name: Chest-Supported Lat Pulldown
      aliases: [Incline Bench Lat Pulldown]
      setup: Lie chest down on an incline bench facing a high pulley and reach up for the bar.
      steps:
        - Pull your elbows down to your sides, keeping your chest on the pad.
        - Let your arms straighten again.

- primary: [lats]
  secondary: [biceps, upper_back, rear_delts]
  logging: weight_reps
  equipment: cable
  steps:
    - Pull your elbow down to your side.
    - Let your arm straighten and your shoulder reach up.
  exercises:
    single-arm-lat-pulldown:
      name: Single-Arm Lat Pulldown
      aliases: [One-Arm Lat Pulldown]
      setup: Sit with your thighs under the pads and hold one handle overhead.
    half-kneeling-single-arm-lat-pulldown:
      name: Half-Kneeling Single-Arm Lat Pulldown
      aliases: [Half-Kneeling Lat Pulldown]
      setup: Kneel on one knee facing a high pulley and take the handle on the side of that knee.
    cable-lat-pull-in:
      name: Cable Lat Pull-In
      aliases: [Side Lat Pulldown]
      setup: Kneel side-on to a high pulley and reach up for the handle with your near hand.
    cross-body-lat-pull-around:
      name: Cross-Body Lat Pull-Around
      aliases: [Lat Pull-Around]
      setup: Stand side-on to a high pulley and reach across for the handle with your far hand.
    single-arm-machine-lat-pulldown:
      name: Single-Arm Machine Lat Pulldown
      setup: Sit with your thighs under the pads and take one lever handle overhead.
      equipment: machine

- primary: [lats]
  secondary: [biceps, upper_back, rear_delts]
  logging: weight_reps
  equipment: machine
  steps:
    - Pull the handles down to your shoulders.
    - Let them rise until your arms are straight.
  exercises:
    machine-lat-pulldown:
      name: Machine Lat Pulldown
      aliases: [Vertical Traction]
      setup: Sit with your thighs under the pads and take the lever handles overhand.
    iso-lateral-front-lat-pulldown:
      name: Iso-Lateral Front Lat Pulldown
      aliases:
        [Plate-Loaded Lat Pulldown, Hammer Strength Pulldown, Reverse-Grip Machine Lat Pulldown]
      setup: Load both levers evenly, sit under the thigh pads and take the handles underhand.
    iso-lateral-wide-pulldown:
      name: Iso-Lateral Wide Pulldown
      aliases: [Wide-Grip Machine Lat Pulldown]
      setup: Load both levers evenly, sit under the thigh pads and take the wide handles overhand.
