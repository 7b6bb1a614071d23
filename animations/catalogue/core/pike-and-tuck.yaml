- primary: [abs]
  secondary: [obliques, hip_flexors, front_delts]
  logging: body_weight
  bodyWeightShare: 0.4
  equipment: stability_ball
  steps:
    - With straight legs, lift your hips high and draw your feet toward your hands.
    - Lower back to a plank.
  exercises:
    stability-ball-pike:
      name: Stability Ball Pike
      aliases: [Swiss Ball Pike]
      setup: Hold a plank on your hands with your feet on a ball.
    suspension-pike:
      name: Suspension Pike
      aliases: [TRX Pike]
      equipment: suspension
      setup: Hold a plank on your hands with your feet in the cradles.
    slider-pike:
      name: Slider Pike
      equipment: other
      setup: Hold a plank on your hands with your toes on sliders.

- primary: [abs]
  secondary: [obliques, hip_flexors, front_delts]
  logging: body_weight
  bodyWeightShare: 0.35
  equipment: stability_ball
  steps:
    - Pull both knees in toward your chest.
    - Straighten your legs without letting your hips sag.
  exercises:
    stability-ball-knee-tuck:
      name: Stability Ball Knee Tuck
      aliases: [Stability Ball Jackknife]
      setup: Hold a plank on your hands with your feet on a ball.
    suspension-knee-tuck:
      name: Suspension Knee Tuck
      aliases: [TRX Crunch, Suspension Jackknife]
      equipment: suspension
      setup: Hold a plank on your hands with your feet in the cradles.
    slider-knee-tuck:
      name: Slider Knee Tuck
      equipment: other
      setup: Hold a plank on your hands with your toes on sliders.
    suspension-oblique-crunch:
      name: Suspension Oblique Crunch
      aliases: [TRX Oblique Tuck]
      primary: [obliques, abs]
      equipment: suspension
      secondary: [hip_flexors, front_delts]
      setup: Hold a plank on your hands with your feet in the cradles.
      steps:
        - Pull both knees toward one elbow.
        - Straighten your legs and change sides.
