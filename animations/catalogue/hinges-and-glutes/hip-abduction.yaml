- primary: [abductors]
  secondary: [glutes]
  logging: weight_reps
  equipment: machine
  steps:
    - Push your knees as far apart as you can.
    - Bring them back together slowly.
  exercises:
    machine-hip-abduction:
      name: Machine Hip Abduction
      aliases: [Hip Abductor, Seated Hip Abduction, Outer Thigh Machine]
      setup: Sit back in the machine with the pads against the outside of your knees.
    forward-lean-machine-hip-abduction:
      name: Forward-Lean Machine Hip Abduction
      primary: [abductors, glutes]
      secondary: []
      setup: Sit with the pads outside your knees and lean forward to hold the frame.
    seated-band-hip-abduction:
      name: Seated Band Hip Abduction
      equipment: band
      setup: Sit on a bench with your feet flat and a band looped above your knees.
    band-glute-bridge-abduction:
      name: Band Glute Bridge Abduction
      primary: [abductors, glutes]
      secondary: []
      equipment: band
      setup: Loop a band above your knees, lie on your back and lift your hips into a bridge.

- primary: [abductors]
  secondary: [glutes]
  logging: weight_reps
  equipment: cable
  steps:
    - Lift that leg out to the side with your toes forward and your torso upright.
    - Lower it slowly.
  exercises:
    cable-hip-abduction:
      name: Cable Hip Abduction
      aliases: [Cable Side Kick]
      setup: Stand side-on to a low pulley with its cuff on your farther ankle.
    standing-band-hip-abduction:
      name: Standing Band Hip Abduction
      equipment: band
      setup: Loop a band around your ankles and take your weight off one leg.
    standing-machine-hip-abduction:
      name: Standing Machine Hip Abduction
      aliases: [Multi-Hip Abduction]
      equipment: machine
      setup: Hold the rails and set the roller against the outside of one thigh.
    standing-side-leg-raise:
      name: Standing Side Leg Raise
      logging: body_weight
      bodyWeightShare: 0.15
      equipment: body_weight
      setup: Stand tall with your hands on your hips and take your weight off one leg.
    side-lying-hip-abduction:
      name: Side-Lying Hip Abduction
      aliases: [Side-Lying Leg Raise]
      logging: body_weight
      bodyWeightShare: 0.15
      equipment: body_weight
      setup: Lie on your side with your legs straight and stacked.
      steps:
        - Lift your top leg with your toes pointing forward.
        - Lower it slowly.
    hip-hike:
      name: Hip Hike
      aliases: [Pelvic Drop]
      secondary: [obliques]
      logging: body_weight
      bodyWeightShare: 0.15
      equipment: body_weight
      setup: Stand on one straight leg at the edge of a step with the other foot hanging.
      steps:
        - Let your free hip sink.
        - Lift it above level without bending your standing knee.
