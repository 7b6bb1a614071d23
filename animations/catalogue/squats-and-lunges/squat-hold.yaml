- primary: [quads]
  secondary: [glutes, adductors]
  logging: time
  equipment: body_weight
  steps:
    - Lower your hips until your thighs are level with the floor.
    - Hold still and breathe steadily.
  exercises:
    wall-sit:
      name: Wall Sit
      aliases: [Wall Squat Hold, Weighted Wall Sit]
      setup: Lean your back on a wall with your feet a thigh's length from it.
    single-leg-wall-sit:
      name: Single-Leg Wall Sit
      secondary: [glutes, hip_flexors]
      setup: Sit against a wall with your knees at right angles.
      steps:
        - Straighten one leg in front of you.
        - Hold with your hips level.
    squat-hold:
      name: Squat Hold
      aliases: [Isometric Squat]
      setup: Stand shoulder-width with your arms reaching forward.
    horse-stance:
      name: Horse Stance
      aliases: [Sumo Squat Hold]
      primary: [quads, adductors]
      secondary: [glutes]
      setup: Stand twice shoulder-width with your torso upright.
    stability-ball-wall-squat:
      name: Stability Ball Wall Squat
      aliases: [Swiss Ball Squat]
      logging: body_weight
      bodyWeightShare: 0.7
      equipment: stability_ball
      setup: Trap a ball between your lower back and a wall, with your feet a step forward.
      steps:
        - Roll down until your thighs are level with the floor.
        - Push through your heels to stand.
