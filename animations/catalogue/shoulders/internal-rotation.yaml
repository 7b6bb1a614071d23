- primary: [rotator_cuff]
  secondary: [chest, lats]
  logging: weight_reps
  equipment: cable
  steps:
    - Keep your elbow bent at your side and turn your forearm in across your belly.
    - Let it turn slowly back out.
  exercises:
    cable-internal-rotation:
      name: Cable Internal Rotation
      aliases: [Cable Shoulder Internal Rotation]
      setup: Stand side-on to an elbow-high pulley with the handle in your near hand.
    band-internal-rotation:
      name: Band Internal Rotation
      aliases: [Band Shoulder Internal Rotation]
      setup: Stand side-on to a band anchored at elbow height and hold it in your near hand.
      equipment: band
    side-lying-dumbbell-internal-rotation:
      name: Side-Lying Dumbbell Internal Rotation
      aliases: [Dumbbell Internal Rotation]
      setup: Lie on your side on a bench with a light dumbbell in your bottom hand, out in front.
      equipment: dumbbell
