- primary: [calves]
  secondary: []
  logging: weight_reps
  equipment: machine
  steps:
    - With your knees straight, rise as high as you can on the balls of your feet.
    - Lower your heels slowly as far as they go.
  exercises:
    machine-standing-calf-raise:
      name: Machine Standing Calf Raise
      aliases: [Standing Calf Raise]
      setup: Stand with your shoulders under the pads and your heels off the step.
    barbell-standing-calf-raise:
      name: Barbell Standing Calf Raise
      aliases: [Barbell Calf Raise]
      equipment: barbell
      setup: Stand hip-width with the bar on your upper back.
    dumbbell-standing-calf-raise:
      name: Dumbbell Standing Calf Raise
      aliases: [Dumbbell Calf Raise]
      equipment: dumbbell
      setup: Stand hip-width with a dumbbell in each hand at your sides.
    smith-machine-standing-calf-raise:
      name: Smith Machine Standing Calf Raise
      aliases: [Smith Machine Calf Raise]
      equipment: smith_machine
      setup: Rest the bar on your upper back and stand on a block with your heels off it.
    bodyweight-standing-calf-raise:
      name: Bodyweight Standing Calf Raise
      aliases: [Bodyweight Calf Raise, Heel Raise]
      logging: body_weight
      bodyWeightShare: 0.95
      equipment: body_weight
      setup: Stand tall with your feet hip-width apart.
