- primary: [hamstrings]
  secondary: [glutes, calves]
  logging: body_weight
  bodyWeightShare: 0.65
  equipment: body_weight
  steps:
    - Lean forward from the knees as slowly as you can, keeping your hips straight.
    - Catch yourself on your hands, then push off lightly and pull yourself upright.
  exercises:
    nordic-hamstring-curl:
      name: Nordic Hamstring Curl
      aliases: [Nordic Curl, Natural Leg Curl]
      setup: Kneel tall on a pad with your ankles anchored.
    band-assisted-nordic-curl:
      name: Band-Assisted Nordic Curl
      aliases: [Assisted Nordic Curl]
      logging: assisted
      equipment: band
      setup: Kneel with your ankles anchored and a band from high behind you around your chest.
    razor-curl:
      name: Razor Curl
      bodyWeightShare: 0.55
      setup: Kneel with your ankles anchored, your hips back and your chest low.
      steps:
        - Reach your torso forward, level with the floor, by opening your hips and knees.
        - Pull your hips back over your heels.
    glute-ham-raise:
      name: Glute-Ham Raise
      aliases: [GHR]
      secondary: [glutes, calves, lower_back]
      equipment: machine
      setup: Kneel tall on the bench with your ankles between the rollers and your feet on the plate.
      steps:
        - Straighten your knees until your body is level with the floor.
        - Press your toes into the plate and bend your knees to rise.
