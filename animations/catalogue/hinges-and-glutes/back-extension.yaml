- primary: [lower_back]
  secondary: [glutes, hamstrings]
  logging: body_weight
  bodyWeightShare: 0.5
  equipment: body_weight
  steps:
    - Bend at the hips to lower your chest toward the floor.
    - Raise your torso until it is in line with your legs.
  exercises:
    back-extension:
      name: Back Extension
      aliases:
        - Hyperextension
        - 45-Degree Back Extension
        - Weighted Back Extension
        - Back Extension Hyperextension
        - Weighted Back Extension Hyperextension
      setup: Lock your ankles into a 45-degree bench, pad just below your hips, and cross your arms.
    horizontal-back-extension:
      name: Horizontal Back Extension
      aliases: [90-Degree Back Extension, GHD Hip Extension]
      setup: Lie face down on a level bench with your ankles locked in and your hips past the pad.
    dumbbell-back-extension:
      name: Dumbbell Back Extension
      logging: weight_reps
      bodyWeightShare: 0
      equipment: dumbbell
      setup: Lock your ankles into a 45-degree bench and let a dumbbell hang from each hand.
    barbell-back-extension:
      name: Barbell Back Extension
      logging: weight_reps
      bodyWeightShare: 0
      equipment: barbell
      setup: Lock your ankles into a 45-degree bench and hold a bar on your upper back.
    band-back-extension:
      name: Band Back Extension
      logging: weight_reps
      bodyWeightShare: 0
      equipment: band
      setup: Lock into a 45-degree bench with a band running from its base over your upper back.
    single-leg-back-extension:
      name: Single-Leg Back Extension
      primary: [hamstrings, glutes]
      secondary: [lower_back]
      setup: Lock one ankle into a 45-degree bench and rest the other leg on top of the roller.
    stability-ball-back-extension:
      name: Stability Ball Back Extension
      aliases: [Swiss Ball Hyperextension]
      bodyWeightShare: 0.4
      equipment: stability_ball
      setup: Lie with your hips on a ball, your toes on the floor and your hands beside your head.
    glute-focused-back-extension:
      name: Glute-Focused Back Extension
      aliases: [Rounded-Back Extension, Glute Hyperextension]
      primary: [glutes]
      secondary: [hamstrings]
      setup: Lock into a 45-degree bench with your toes out, chin tucked and upper back rounded.
      steps:
        - Lower your torso from the hips.
        - Press your hips into the pad to rise, staying rounded.
    machine-back-extension:
      name: Machine Back Extension
      aliases: [Seated Back Extension]
      secondary: [glutes]
      logging: weight_reps
      bodyWeightShare: 0
      equipment: machine
      setup: Sit leaning forward with the pad on your upper back and your feet braced.
      steps:
        - Push the pad back until your torso is just past upright.
        - Lean forward again slowly.
    back-extension-hold:
      name: Back Extension Hold
      aliases: [Sorensen Hold]
      logging: time
      bodyWeightShare: 0
      setup: Lie face down on a level bench with your ankles locked in and your hips on the pad.
      steps:
        - Raise your torso into line with your legs.
        - Hold with your arms crossed.
