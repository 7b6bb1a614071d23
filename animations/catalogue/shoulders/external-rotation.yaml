- primary: [rotator_cuff]
  secondary: [rear_delts]
  logging: weight_reps
  equipment: cable
  steps:
    - Keep your elbow bent at your side and turn your forearm away from your belly.
    - Bring it slowly back.
  exercises:
    cable-external-rotation:
      name: Cable External Rotation
      aliases: [Cable Shoulder External Rotation]
      setup: Stand side-on to an elbow-high pulley with the handle in your far hand.
    band-external-rotation:
      name: Band External Rotation
      aliases: [Band Shoulder External Rotation]
      setup: Stand side-on to a band anchored at elbow height and hold it in your far hand.
      equipment: band
    side-lying-dumbbell-external-rotation:
      name: Side-Lying Dumbbell External Rotation
      aliases: [Dumbbell External Rotation]
      setup: Lie on your side with a light dumbbell in your top hand, in front of your belly.
      equipment: dumbbell

- primary: [rotator_cuff]
  secondary: [rear_delts, traps]
  logging: weight_reps
  equipment: cable
  steps:
    - Keep your elbow at a right angle and turn your forearm until it points up.
    - Lower it slowly without moving your upper arm.
  exercises:
    cable-90-90-external-rotation:
      name: Cable 90/90 External Rotation
      setup: Face a pulley with the handle in one hand and that elbow out at shoulder height.
    band-90-90-external-rotation:
      name: Band 90/90 External Rotation
      setup: Face an anchored band and hold it with your elbow out at shoulder height.
      equipment: band
    seated-dumbbell-external-rotation:
      name: Seated Dumbbell External Rotation
      aliases: [Elbow-on-Knee External Rotation]
      setup: Sit with one foot up on the bench and that side's elbow on your knee, holding a dumbbell.
      equipment: dumbbell

- primary: [rotator_cuff]
  secondary: [rear_delts, upper_back, traps]
  logging: weight_reps
  equipment: band
  steps:
    - Keep your elbows at your sides and turn both forearms outward.
    - Bring them slowly back in front of you.
  exercises:
    band-no-money:
      name: Band No Money
      aliases: [Double-Arm Band External Rotation]
      setup: Stand holding a band between your hands, palms up and elbows at right angles.
    band-w-raise:
      name: Band W Raise
      aliases: [Band W Pull]
      setup: Face a band anchored at chest height and hold its ends at arm's length.
      primary: [rotator_cuff, rear_delts]
      secondary: [upper_back, traps]
      steps:
        - Pull your elbows to your ribs and turn your hands up and out to form a W.
        - Let your arms straighten slowly.
    prone-dumbbell-external-rotation:
      name: Prone Dumbbell External Rotation
      setup: Lie face down on a bench with one elbow out at shoulder level and a dumbbell hanging below it.
      equipment: dumbbell
      steps:
        - Turn your forearm forward and up until it is level with your head.
        - Lower it slowly without moving your upper arm.
