- primary: [rotator_cuff, rear_delts]
  secondary: [side_delts, traps]
  logging: weight_reps
  equipment: band
  steps:
    - Sweep your arm up and across until it is high on its own side, thumb pointing back.
    - Lower it along the same diagonal.
  exercises:
    band-sword-draw:
      name: Band Sword Draw
      aliases: [Band D2 Flexion, Band Diagonal Raise]
      setup: Stand on a band with one foot and hold it at that hip in the opposite hand.
    cable-sword-draw:
      name: Cable Sword Draw
      aliases: [Cable D2 Flexion, Cross-Body Cable Y Raise]
      setup: Stand side-on to a low pulley with the handle in your far hand at your near hip.
      primary: [side_delts, rear_delts]
      secondary: [rotator_cuff, traps]
      equipment: cable
    dumbbell-empty-can-raise:
      name: Dumbbell Empty Can Raise
      aliases: [Empty Can]
      setup: Stand with a very light dumbbell at each side and turn your thumbs inward.
      primary: [rotator_cuff, side_delts]
      secondary: [front_delts, traps]
      equipment: dumbbell
      steps:
        - Raise your arms halfway between front and side, thumbs down, to just below your shoulders.
        - Lower them slowly.
