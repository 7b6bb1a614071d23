- primary: [abs]
  secondary: [obliques]
  logging: weight_reps
  equipment: body_weight
  steps:
    - Curl your ribs toward your hips until your shoulder blades lift.
    - Lower your shoulders slowly.
  exercises:
    crunch:
      name: Crunch
      aliases: [Ab Crunch, Weighted Crunch]
      logging: body_weight
      bodyWeightShare: 0.3
      setup: Lie on your back with your knees bent, feet flat and hands beside your head.
    decline-crunch:
      name: Decline Crunch
      aliases: [Weighted Decline Crunch]
      logging: body_weight
      bodyWeightShare: 0.3
      setup: Lie on a decline bench with your feet hooked and your hands beside your head.
    stability-ball-crunch:
      name: Stability Ball Crunch
      aliases: [Swiss Ball Crunch]
      logging: body_weight
      bodyWeightShare: 0.3
      equipment: stability_ball
      setup: Lie with your lower back on a ball, feet flat and hands beside your head.
    tabletop-crunch:
      name: Tabletop Crunch
      aliases: [Legs-Up Crunch]
      logging: body_weight
      bodyWeightShare: 0.3
      setup: Lie on your back with your knees over your hips and your hands beside your head.
    long-arm-crunch:
      name: Long-Arm Crunch
      aliases: [Overhead Crunch]
      logging: body_weight
      bodyWeightShare: 0.3
      setup: Lie on your back with your knees bent and your arms straight beside your ears.
    plate-crunch:
      name: Plate Crunch
      equipment: plate
      setup: Lie on your back with your knees bent and hold a plate above your chest on straight arms.
    frog-crunch:
      name: Frog Crunch
      aliases: [Butterfly Crunch]
      logging: body_weight
      bodyWeightShare: 0.3
      setup: Lie on your back with your soles together, knees wide and hands beside your head.
    toe-touch-crunch:
      name: Toe Touch Crunch
      aliases: [Toe Touch, Vertical Leg Crunch]
      logging: body_weight
      bodyWeightShare: 0.3
      setup: Lie on your back with your legs pointing up and your hands reaching for your toes.
    mcgill-curl-up:
      name: McGill Curl-Up
      logging: body_weight
      bodyWeightShare: 0.3
      setup: Lie with one knee bent, the other leg straight and your hands under your lower back.
      steps:
        - Brace and lift your head and shoulders slightly, as one piece.
        - Hold for a few seconds, then lower them.

- primary: [abs]
  secondary: [obliques, hip_flexors]
  logging: weight_reps
  equipment: body_weight
  steps:
    - Curl your hips up to bring your knees toward your chest.
    - Roll back down slowly.
  exercises:
    reverse-crunch:
      name: Reverse Crunch
      logging: body_weight
      bodyWeightShare: 0.3
      setup: Lie on your back with your knees bent over your hips and your arms at your sides.
    decline-reverse-crunch:
      name: Decline Reverse Crunch
      aliases: [Incline Reverse Crunch]
      logging: body_weight
      bodyWeightShare: 0.35
      setup: Lie head-up on a sloped bench, hold its top and lift your bent knees.
    cable-reverse-crunch:
      name: Cable Reverse Crunch
      equipment: cable
      setup: Lie on your back with your knees lifted and your ankles cuffed to a low pulley.
    lying-hip-lift:
      name: Lying Hip Lift
      aliases: [Pulse-Up, Heels to Heaven]
      logging: body_weight
      bodyWeightShare: 0.3
      setup: Lie on your back with your legs pointing up and your arms at your sides.
      steps:
        - Push your feet straight up by lifting your hips off the floor.
        - Lower your hips slowly.
