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
    behind-the-back-cable-lateral-raise:
      name: Behind-the-Back Cable Lateral Raise
      setup: Stand side-on to a low pulley with the cable running behind you to your far hand.
    lean-away-cable-lateral-raise:
      name: Lean-Away Cable Lateral Raise
      aliases: [Egyptian Lateral Raise, Leaning Cable Lateral Raise]
      setup: Hold the cable column and lean away from it, with the low handle in your free hand.
    cuffed-cable-lateral-raise:
      name: Cuffed Cable Lateral Raise
      setup: Stand side-on to a hip-high pulley with its cuff around your far wrist.

- primary: [side_delts]
  secondary: [front_delts, traps]
  logging: weight_reps
  equipment: cable
  steps:
    - Sweep your arms out to the sides until they are in line with your shoulders.
    - Bring them slowly back to your hips.
  exercises:
    double-cable-lateral-raise:
      name: Double Cable Lateral Raise
      aliases: [Two-Arm Cable Lateral Raise, Cross-Cable Lateral Raise]
      setup: Stand between two low pulleys and take each cable in the opposite hand.
    lying-cable-lateral-raise:
      name: Lying Cable Lateral Raise
      setup: Lie on your back with your feet toward two low pulleys and the cables crossed.
