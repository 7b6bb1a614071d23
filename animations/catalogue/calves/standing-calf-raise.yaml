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
    calf-raise-on-step:
      name: Calf Raise on Step
      aliases: [Deficit Calf Raise, Stair Calf Raise]
      logging: body_weight
      bodyWeightShare: 0.95
      equipment: body_weight
      setup: Stand on a step with your heels off the edge and hold a support.
    kettlebell-calf-raise:
      name: Kettlebell Calf Raise
      equipment: kettlebell
      setup: Stand hip-width with a kettlebell in each hand at your sides.
    trap-bar-calf-raise:
      name: Trap Bar Calf Raise
      equipment: trap_bar
      setup: Stand tall inside the bar, holding its handles.
    cable-calf-raise:
      name: Cable Calf Raise
      equipment: cable
      setup: Face a low pulley, hold its bar with straight arms and stand with your heels off a block.
    band-calf-raise:
      name: Band Calf Raise
      equipment: band
      setup: Stand with a band under the balls of your feet and its ends at your shoulders.
    hack-squat-calf-raise:
      name: Hack Squat Calf Raise
      setup: Stand under the pads of a hack squat with your heels off the platform's lower edge.
    machine-donkey-calf-raise:
      name: Machine Donkey Calf Raise
      setup: Bend forward with the pad on your hips and your heels off the step.
    donkey-calf-raise:
      name: Donkey Calf Raise
      logging: body_weight
      bodyWeightShare: 0.7
      equipment: body_weight
      setup: Stand with your heels off a block and bend forward to rest your hands on a bench.

- primary: [calves]
  secondary: [quads]
  logging: body_weight
  bodyWeightShare: 0.95
  equipment: body_weight
  steps:
    - Lift your heels as high as you can without straightening your knees.
    - Lower them slowly.
  exercises:
    bent-knee-calf-raise:
      name: Bent-Knee Calf Raise
      aliases: [Soleus Raise]
      setup: Hold a support and sink into a quarter squat.
    wall-sit-calf-raise:
      name: Wall Sit Calf Raise
      bodyWeightShare: 0.6
      setup: Sit against a wall with your knees at right angles.
    toe-walk:
      name: Toe Walk
      aliases: [Tiptoe Walk]
      secondary: []
      logging: distance
      bodyWeightShare: 0
      setup: Stand tall and rise onto the balls of your feet.
      steps:
        - Walk in short steps without letting your heels drop.
