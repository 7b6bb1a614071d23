- primary: [hamstrings]
  secondary: [glutes, calves]
  logging: body_weight
  bodyWeightShare: 0.4
  equipment: other
  steps:
    - Lift your hips and pull your heels toward your glutes.
    - Straighten your legs slowly, keeping your hips off the floor.
  exercises:
    stability-ball-leg-curl:
      name: Stability Ball Leg Curl
      aliases: [Swiss Ball Hamstring Curl]
      equipment: stability_ball
      setup: Lie on your back with your legs straight and your heels on a ball.
    single-leg-stability-ball-curl:
      name: Single-Leg Stability Ball Curl
      bodyWeightShare: 0.45
      equipment: stability_ball
      setup: Lie on your back with one heel on a ball and the other leg in the air.
      steps:
        - Lift your hips and roll the ball toward you with that heel.
        - Roll it away slowly, keeping your hips level.
    slider-leg-curl:
      name: Slider Leg Curl
      aliases: [Sliding Hamstring Curl]
      setup: Lie on your back with your legs straight and a slider under each heel.
    suspension-leg-curl:
      name: Suspension Leg Curl
      aliases: [TRX Hamstring Curl]
      equipment: suspension
      setup: Lie on your back with your legs straight and your heels in the cradles.
    hamstring-walkout:
      name: Hamstring Walkout
      aliases: [Bridge Walkout]
      equipment: body_weight
      setup: Lie on your back with your knees bent and lift your hips.
      steps:
        - Walk your heels out in small steps until your legs are almost straight.
        - Walk them back without dropping your hips.
