- primary: [calves]
  secondary: []
  logging: weight_reps
  equipment: body_weight
  steps:
    - Rise as high as you can on the ball of that foot.
    - Lower the heel slowly into a stretch.
  exercises:
    single-leg-calf-raise:
      name: Single-Leg Calf Raise
      aliases: [Single-Leg Standing Calf Raise]
      logging: body_weight
      bodyWeightShare: 0.95
      setup: Hold a support and stand on one foot with its heel off a step.
    dumbbell-single-leg-calf-raise:
      name: Dumbbell Single-Leg Calf Raise
      aliases: [Dumbbell Single-Leg Standing Calf Raise]
      equipment: dumbbell
      setup: Hold a dumbbell and a support, and stand on one foot with its heel off a step.
    machine-single-leg-calf-raise:
      name: Machine Single-Leg Calf Raise
      aliases: [Machine Single-Leg Standing Calf Raise]
      equipment: machine
      setup: Stand under the shoulder pads on one foot with its heel off the step.
    single-leg-calf-press:
      name: Single-Leg Calf Press
      equipment: machine
      setup: Lie back in a leg press with one leg straight and that foot on the platform's lower edge.
      steps:
        - Point that foot as far as you can.
        - Let your toes come back slowly into a stretch.
