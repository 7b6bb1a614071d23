- primary: [abs]
  secondary: [obliques, hip_flexors]
  logging: body_weight
  bodyWeightShare: 0.2
  equipment: body_weight
  steps:
    - Lower one arm and the opposite leg, keeping your lower back on the floor.
    - Bring them back and change sides.
  exercises:
    dead-bug:
      name: Dead Bug
      setup: Lie on your back with your arms pointing up and your knees bent over your hips.
    stability-ball-dead-bug:
      name: Stability Ball Dead Bug
      equipment: stability_ball
      setup: Lie on your back and press a ball between your hands and knees.
    dumbbell-dead-bug:
      name: Dumbbell Dead Bug
      logging: weight_reps
      bodyWeightShare: 0
      equipment: dumbbell
      setup: Lie on your back with your knees over your hips and two light dumbbells above your chest.
    bird-dog:
      name: Bird Dog
      aliases: [Quadruped Arm and Leg Raise]
      primary: [lower_back, glutes]
      secondary: [abs, obliques, front_delts]
      setup: Start on all fours with your back flat.
      steps:
        - Reach one arm forward and the opposite leg back without tilting.
        - Bring them down and change sides.
    bird-dog-crunch:
      name: Bird Dog Crunch
      primary: [abs, lower_back]
      secondary: [glutes, obliques, front_delts]
      setup: Start on all fours and reach out one arm and the opposite leg.
      steps:
        - Round your back and bring that elbow and knee together under you.
        - Reach them out again.
