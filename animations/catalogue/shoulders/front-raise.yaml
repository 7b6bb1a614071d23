- primary: [front_delts]
  secondary: [side_delts, chest, serratus]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - With your elbows almost straight, raise your arms in front of you to shoulder height.
    - Lower them without swinging.
  exercises:
    dumbbell-front-raise:
      name: Dumbbell Front Raise
      aliases: [Front Raise]
      setup: Stand with the dumbbells in front of your thighs, palms toward you.
    barbell-front-raise:
      name: Barbell Front Raise
      setup: Stand with the bar at your thighs in a shoulder-width overhand grip.
      equipment: barbell
    cable-front-raise:
      name: Cable Front Raise
      setup: Face away from a low pulley with the cable between your legs and hold a bar overhand.
      equipment: cable
    plate-front-raise:
      name: Plate Front Raise
      setup: Stand holding a plate by its sides in front of your thighs.
      equipment: plate
    band-front-raise:
      name: Band Front Raise
      setup: Stand on a band and hold its ends in front of your thighs.
      equipment: band
    kettlebell-front-raise:
      name: Kettlebell Front Raise
      setup: Stand holding one kettlebell by its horns in front of your thighs.
      equipment: kettlebell
    seated-dumbbell-front-raise:
      name: Seated Dumbbell Front Raise
      setup: Sit upright on a bench with a dumbbell hanging at each side, palms facing back.
    dumbbell-hammer-front-raise:
      name: Dumbbell Hammer Front Raise
      aliases: [Neutral-Grip Front Raise]
      setup: Stand with a dumbbell at each side, palms facing in.
    two-hand-dumbbell-front-raise:
      name: Two-Hand Dumbbell Front Raise
      setup: Stand holding one dumbbell in both hands in front of your thighs.
    underhand-dumbbell-front-raise:
      name: Underhand Dumbbell Front Raise
      aliases: [Supinated Front Raise]
      setup: Stand with a dumbbell at each side, palms forward.
      secondary: [chest, biceps, serratus]
    incline-dumbbell-front-raise:
      name: Incline Dumbbell Front Raise
      setup: Lie back on an incline bench with a dumbbell hanging at each side.
    chest-supported-front-raise:
      name: Chest-Supported Front Raise
      aliases: [Prone Incline Front Raise]
      setup: Lie chest down on an incline bench with a dumbbell hanging from each hand.
      secondary: [side_delts, traps, serratus]
    alternating-dumbbell-front-raise:
      name: Alternating Dumbbell Front Raise
      setup: Stand with the dumbbells in front of your thighs, palms toward you.
      steps:
        - Raise one almost straight arm to shoulder height and lower it.
        - Repeat with the other arm.
    single-arm-cable-front-raise:
      name: Single-Arm Cable Front Raise
      setup: Face away from a low pulley with its handle in one hand at your side.
      equipment: cable
      steps:
        - Raise your almost straight arm in front of you to shoulder height.
        - Lower it without swinging.
    overhead-plate-raise:
      name: Overhead Plate Raise
      aliases: [Overhead Front Raise]
      setup: Stand holding a plate by its sides in front of your thighs.
      secondary: [side_delts, traps, serratus]
      equipment: plate
      steps:
        - With your arms almost straight, raise the plate in an arc until it is overhead.
        - Lower it the same way without arching your back.
    plate-bus-driver:
      name: Plate Bus Driver
      aliases: [Plate Steering Wheel, Car Driver]
      setup: Stand holding a plate by its sides straight out at shoulder height.
      secondary: [side_delts, rotator_cuff, forearms]
      equipment: plate
      steps:
        - Turn the plate one way like a steering wheel.
        - Turn it the other way without letting your arms drop.
