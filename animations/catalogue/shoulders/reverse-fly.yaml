- primary: [rear_delts]
  secondary: [upper_back, traps, rotator_cuff]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - With your elbows slightly bent, open your arms until they are in line with your shoulders.
    - Bring them slowly back together.
  exercises:
    dumbbell-reverse-fly:
      name: Dumbbell Reverse Fly
      aliases:
        [
          Dumbbell Rear Delt Reverse Fly,
          Dumbbell Rear Delt Fly,
          Dumbbell Rear Delt Raise,
          Bent-Over Lateral Raise,
          Reverse Fly,
        ]
      setup: Hinge forward with a flat back and let the dumbbells hang under your chest.
    machine-reverse-fly:
      name: Machine Reverse Fly
      aliases: [Machine Rear Delt Reverse Fly, Machine Rear Delt Fly, Reverse Pec Deck]
      setup: Sit facing the pad and hold the handles in front of you at shoulder height.
      equipment: machine
    cable-reverse-fly:
      name: Cable Reverse Fly
      aliases: [Cable Rear Delt Reverse Fly, Cable Rear Delt Fly, Reverse Cable Crossover]
      setup: Face two pulleys set at shoulder height and take each cable in the opposite hand.
      equipment: cable
    seated-dumbbell-reverse-fly:
      name: Seated Dumbbell Reverse Fly
      aliases: [Seated Rear Delt Raise, Seated Bent-Over Lateral Raise]
      setup: Sit with your chest near your knees and the dumbbells hanging beside your calves.
    chest-supported-dumbbell-reverse-fly:
      name: Chest-Supported Dumbbell Reverse Fly
      aliases: [Incline Dumbbell Reverse Fly, Incline Rear Delt Fly]
      setup: Lie chest down on an incline bench with a dumbbell hanging from each hand.
    lying-dumbbell-rear-delt-raise:
      name: Lying Dumbbell Rear Delt Raise
      aliases: [Prone Dumbbell Reverse Fly]
      setup: Lie face down on a high flat bench with a dumbbell hanging from each hand.
    head-supported-dumbbell-reverse-fly:
      name: Head-Supported Dumbbell Reverse Fly
      setup: Hinge forward with your forehead on top of an incline bench and two dumbbells hanging.
    bent-over-cable-reverse-fly:
      name: Bent-Over Cable Reverse Fly
      aliases: [Bent-Over Cable Lateral Raise]
      setup: Hinge forward between two low pulleys and take each cable in the opposite hand.
      equipment: cable
    lying-cable-reverse-fly:
      name: Lying Cable Reverse Fly
      aliases: [Supine Cable Reverse Fly]
      setup: Lie face up on a bench between two high pulleys and take each cable in the opposite hand.
      equipment: cable
    band-reverse-fly:
      name: Band Reverse Fly
      aliases: [Band Rear Delt Fly]
      setup: Face a band anchored at chest height and hold its ends in front of you.
      equipment: band
    suspension-reverse-fly:
      name: Suspension Reverse Fly
      aliases: [TRX T Fly, TRX Reverse Fly]
      setup: Face the anchor and lean back with the handles at arm's length in front of you.
      logging: body_weight
      bodyWeightShare: 0.3
      equipment: suspension
    dumbbell-rear-delt-swing:
      name: Dumbbell Rear Delt Swing
      setup: Lie chest down on an incline bench with two heavy dumbbells hanging.
      steps:
        - Swing the weights out to the sides through the lower third of a reverse fly.
        - Let them come back under control and go straight into the next rep.

- primary: [rear_delts]
  secondary: [upper_back, traps, rotator_cuff]
  logging: weight_reps
  equipment: cable
  steps:
    - With your elbow slightly bent, sweep your arm out until it is in line with your shoulders.
    - Bring it slowly back across your chest.
  exercises:
    single-arm-cable-reverse-fly:
      name: Single-Arm Cable Reverse Fly
      aliases: [Single-Arm Cable Rear Delt Fly]
      setup: Stand side-on to a shoulder-high pulley and reach across for it with your far hand.
    single-arm-bent-over-cable-reverse-fly:
      name: Single-Arm Bent-Over Cable Reverse Fly
      setup: Hinge forward side-on to a low pulley and reach under your chest for it with your far hand.
    single-arm-dumbbell-reverse-fly:
      name: Single-Arm Dumbbell Reverse Fly
      aliases: [Single-Arm Dumbbell Rear Delt Raise]
      setup: Hinge forward with one hand on a bench and a dumbbell hanging from the other.
      equipment: dumbbell
    powell-raise:
      name: Powell Raise
      aliases: [Side-Lying Rear Delt Raise]
      setup: Lie on your side on a bench with a dumbbell in your top hand, in front of your chest.
      equipment: dumbbell
