- primary: [side_delts]
  secondary: [front_delts, traps]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Raise your arms out to the sides until your elbows reach shoulder height.
    - Lower them slowly.
  exercises:
    dumbbell-lateral-raise:
      name: Dumbbell Lateral Raise
      aliases: [Lateral Raise, Dumbbell Side Raise, Side Lateral Raise]
      setup: Stand with a dumbbell at each side and your elbows slightly bent.
    machine-lateral-raise:
      name: Machine Lateral Raise
      aliases: [Seated Machine Lateral Raise]
      setup: Sit with your elbows bent and the pads against the outside of your arms.
      equipment: machine
