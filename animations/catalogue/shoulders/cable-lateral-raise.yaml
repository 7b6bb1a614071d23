- primary: [side_delts]
  secondary: [front_delts, traps]
  logging: weight_reps
  equipment: cable
  steps:
    - Raise your arm out to the side until it is level with your shoulder.
    - Lower it slowly.
  exercises:
    cable-lateral-raise:
      name: Cable Lateral Raise
      aliases: [Single-Arm Cable Lateral Raise, Cable Side Raise]
      setup: Stand side-on to a low pulley with the handle in your far hand, in front of your hips.
