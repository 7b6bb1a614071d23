- primary: [abs, hip_flexors]
  secondary: [obliques, front_delts, quads]
  logging: body_weight
  bodyWeightShare: 0.3
  equipment: body_weight
  steps:
    - Drive one knee toward your chest.
    - Switch legs quickly, keeping your hips low.
  exercises:
    mountain-climber:
      name: Mountain Climber
      setup: Hold a plank on your hands with your wrists under your shoulders.
    cross-body-mountain-climber:
      name: Cross-Body Mountain Climber
      primary: [abs, obliques]
      secondary: [front_delts, quads, hip_flexors]
      setup: Hold a plank on your hands with your wrists under your shoulders.
      steps:
        - Drive one knee toward the opposite elbow.
        - Switch legs, keeping your hips low.
    slider-mountain-climber:
      name: Slider Mountain Climber
      equipment: other
      setup: Hold a plank on your hands with your toes on sliders.
    suspension-mountain-climber:
      name: Suspension Mountain Climber
      aliases: [TRX Mountain Climber]
      equipment: suspension
      setup: Hold a plank on your hands with your feet in the cradles.
