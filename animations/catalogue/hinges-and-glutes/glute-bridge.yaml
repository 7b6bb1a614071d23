- primary: [glutes]
  secondary: [hamstrings]
  logging: weight_reps
  equipment: body_weight
  steps:
    - Squeeze your glutes and lift your hips as high as you can without arching your back.
    - Lower your hips under control.
  exercises:
    glute-bridge:
      name: Glute Bridge
      aliases: [Hip Bridge, Hip Raise]
      logging: body_weight
      bodyWeightShare: 0.4
      setup: Lie on your back with your knees bent and your feet flat.
    barbell-glute-bridge:
      name: Barbell Glute Bridge
      equipment: barbell
      setup: Lie on your back with your knees bent and hold a padded bar across your hips.
    dumbbell-glute-bridge:
      name: Dumbbell Glute Bridge
      equipment: dumbbell
      setup: Lie on your back with your knees bent and hold a dumbbell across your hips.
    band-glute-bridge:
      name: Band Glute Bridge
      secondary: [hamstrings, abductors]
      equipment: band
      setup: Lie on your back with your knees bent and pressing out on a band looped above them.
    single-leg-glute-bridge:
      name: Single-Leg Glute Bridge
      secondary: [hamstrings, abductors]
      logging: body_weight
      bodyWeightShare: 0.45
      setup: Lie on your back with one foot flat and the other leg held straight off the floor.
    feet-elevated-glute-bridge:
      name: Feet-Elevated Glute Bridge
      logging: body_weight
      bodyWeightShare: 0.4
      setup: Lie on your back with your knees bent and your feet on a bench.
    stability-ball-glute-bridge:
      name: Stability Ball Glute Bridge
      aliases: [Swiss Ball Hip Raise]
      logging: body_weight
      bodyWeightShare: 0.4
      equipment: stability_ball
      setup: Lie on your back with your knees bent and your feet on a ball.
    frog-pump:
      name: Frog Pump
      aliases: [Frog Bridge]
      secondary: [abductors]
      logging: body_weight
      bodyWeightShare: 0.4
      setup: Lie on your back with the soles of your feet together and your knees wide.
    dumbbell-frog-pump:
      name: Dumbbell Frog Pump
      secondary: [abductors]
      equipment: dumbbell
      setup: Lie with your soles together and knees wide, holding a dumbbell across your hips.
    hamstring-bridge:
      name: Hamstring Bridge
      aliases: [Long-Lever Bridge]
      primary: [hamstrings]
      secondary: [glutes]
      logging: body_weight
      bodyWeightShare: 0.4
      setup: Lie on your back with your heels dug in and your knees only slightly bent.
    single-leg-hamstring-bridge:
      name: Single-Leg Hamstring Bridge
      primary: [hamstrings]
      secondary: [glutes]
      logging: body_weight
      bodyWeightShare: 0.45
      setup: Lie with one heel on a bench, that knee slightly bent, and the other leg in the air.
    glute-bridge-march:
      name: Glute Bridge March
      aliases: [Marching Bridge]
      secondary: [hamstrings, abs, hip_flexors]
      logging: body_weight
      bodyWeightShare: 0.4
      setup: Lie on your back with your knees bent and lift your hips.
      steps:
        - Raise one knee over your hip without letting your hips drop.
        - Put the foot down and change legs.
    glute-bridge-hold:
      name: Glute Bridge Hold
      logging: time
      setup: Lie on your back with your knees bent and your feet flat.
      steps:
        - Lift your hips into line with your knees and shoulders.
        - Hold with your glutes tight.
