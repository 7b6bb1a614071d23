- primary: [obliques]
  secondary: [abs]
  logging: weight_reps
  equipment: machine
  steps:
    - Turn from the waist as far as you comfortably can.
    - Return slowly to the start.
  exercises:
    machine-torso-rotation:
      name: Machine Torso Rotation
      aliases: [Torso Rotation, Rotary Torso]
      setup: Sit with your legs locked in and hold your chest against the pads.

- primary: [obliques]
  secondary: [abs]
  logging: weight_reps
  equipment: cable
  steps:
    - With your arms long, turn your torso away from the anchor.
    - Turn back slowly, keeping your hands at chest height.
  exercises:
    cable-twist:
      name: Cable Twist
      aliases: [Horizontal Cable Woodchop, Standing Cable Rotation]
      setup: Stand side-on to a chest-high pulley and hold the handle in both hands.
    band-twist:
      name: Band Twist
      aliases: [Band Torso Rotation]
      equipment: band
      setup: Stand side-on to a chest-high anchor and hold the band in both hands.

- primary: [obliques]
  secondary: [abs, front_delts]
  logging: weight_reps
  equipment: landmine
  steps:
    - Arc the bar down to one hip, turning your shoulders with it.
    - Sweep it up and over to the other hip.
  exercises:
    landmine-rotation:
      name: Landmine Rotation
      aliases: [Landmine 180, Landmine Twist]
      setup: Face the landmine and hold the end of the bar up in front of you with long arms.
    seated-barbell-twist:
      name: Seated Barbell Twist
      aliases: [Broomstick Twist]
      secondary: [abs, lower_back]
      equipment: barbell
      setup: Sit on the end of a bench with a light bar across your upper back.
      steps:
        - Turn your shoulders slowly to one side, keeping your hips still.
        - Turn to the other side.

- primary: [obliques]
  secondary: [abs, front_delts, lats]
  logging: weight_reps
  equipment: cable
  steps:
    - With long arms, turn and pull down across your body to your far hip.
    - Return slowly along the same line.
  exercises:
    cable-woodchop:
      name: Cable Woodchop
      aliases: [High-to-Low Cable Woodchop, Woodchopper]
      setup: Stand side-on to a high pulley and hold the handle in both hands.
    half-kneeling-cable-chop:
      name: Half-Kneeling Cable Chop
      setup: Kneel on one knee, side-on to a high pulley, and hold the rope in both hands.
    band-woodchop:
      name: Band Woodchop
      equipment: band
      setup: Stand side-on to a high anchor and hold the band in both hands.

- primary: [obliques]
  secondary: [abs, front_delts, glutes]
  logging: weight_reps
  equipment: cable
  steps:
    - With long arms, turn and sweep your hands up past the opposite shoulder.
    - Bring them back down along the same line.
  exercises:
    reverse-cable-woodchop:
      name: Reverse Cable Woodchop
      aliases: [Standing Cable Lift]
      setup: Stand side-on to a low pulley and hold the handle beside your nearer knee.
    half-kneeling-cable-lift:
      name: Half-Kneeling Cable Lift
      setup: Kneel on one knee, side-on to a low pulley, and hold the rope beside your nearer hip.
    dumbbell-woodchop:
      name: Dumbbell Woodchop
      equipment: dumbbell
      setup: Stand with bent knees and hold a dumbbell in both hands beside one knee.
    medicine-ball-woodchop:
      name: Medicine Ball Woodchop
      equipment: medicine_ball
      setup: Stand with bent knees and hold a ball beside one knee.
