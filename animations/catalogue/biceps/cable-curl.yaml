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
      aliases: [Machine Curl, Seated Machine Curl]
      setup: Sit against the back pad with your elbows at your sides and take the handles underhand.
      equipment: machine
    ez-bar-cable-curl:
      name: EZ-Bar Cable Curl
      setup: Stand facing a low pulley and hold an EZ attachment underhand on its bends.
    dual-cable-curl:
      name: Dual-Cable Curl
      aliases: [Dual-Cable Bicep Curl]
      setup: Stand facing two low pulleys with a handle in each hand, palms forward.
    seated-cable-curl:
      name: Seated Cable Curl
      setup: Sit on a bench facing a low pulley and hold a bar underhand.
    incline-cable-curl:
      name: Incline Cable Curl
      setup: Lie back on an incline bench with two low pulleys behind you and a handle in each hand.
    lying-cable-curl:
      name: Lying Cable Curl
      setup: Lie on your back with your feet toward a low pulley and hold a bar underhand at your thighs.
    squatting-cable-curl:
      name: Squatting Cable Curl
      setup: Squat facing a low pulley with your elbows on your knees and hold a bar underhand.
    face-away-cable-curl:
      name: Face-Away Cable Curl
      aliases: [Two-Arm Bayesian Curl]
      setup: Stand with two low pulleys behind you and let the handles draw your arms back.
    high-cable-curl:
      name: High Cable Curl
      aliases: [Overhead Cable Curl, Double Biceps Cable Curl, Crucifix Curl]
      setup: Stand between two high pulleys holding the handles with your arms out, palms up.
      steps:
        - Curl your hands toward your ears, keeping your elbows at shoulder height.
        - Let your arms straighten slowly.
    lying-high-cable-curl:
      name: Lying High Cable Curl
      setup: Lie on a bench with your head under a high pulley and hold the bar underhand above you.
      steps:
        - Curl the bar toward your forehead, keeping your upper arms upright.
        - Let your arms straighten slowly.
    behind-the-head-cable-curl:
      name: Behind-the-Head Cable Curl
      aliases: [Pulldown Biceps Curl]
      setup: Sit at a pulldown station and hold the bar overhead, palms facing back.
      steps:
        - Curl the bar down behind your head, keeping your elbows pointed up.
        - Let your arms straighten slowly.

- primary: [biceps]
  secondary: [forearms]
  logging: weight_reps
  equipment: cable
  steps:
    - Curl your hand toward your shoulder, keeping your upper arm still.
    - Let your arm straighten slowly.
  exercises:
    single-arm-cable-curl:
      name: Single-Arm Cable Curl
      aliases: [One-Arm Cable Curl, Single-Arm Cable Bicep Curl]
      setup: Stand facing a low pulley with its handle in one hand, palm forward.
    bayesian-cable-curl:
      name: Bayesian Cable Curl
      aliases: [Behind-the-Back Cable Curl]
      setup: Stand in a split stance facing away from a low pulley and let its handle draw one arm back.
    single-arm-high-cable-curl:
      name: Single-Arm High Cable Curl
      setup: Stand side-on to a high pulley and hold its handle with your arm out, palm up.
