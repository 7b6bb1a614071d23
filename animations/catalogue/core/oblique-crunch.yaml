- primary: [obliques]
  secondary: [abs]
  logging: body_weight
  bodyWeightShare: 0.3
  equipment: body_weight
  steps:
    - Turn one shoulder toward the opposite knee as the other leg straightens.
    - Change sides in a steady pedalling motion.
  exercises:
    bicycle-crunch:
      name: Bicycle Crunch
      aliases: [Bicycle Kick]
      primary: [abs, obliques]
      secondary: [hip_flexors]
      setup: Lie on your back with your legs lifted and your hands beside your head.
    cross-body-crunch:
      name: Cross-Body Crunch
      aliases: [Twisting Crunch]
      setup: Lie on your back with your knees bent and your hands beside your head.
      steps:
        - Curl up and turn one shoulder toward the opposite knee.
        - Lower it and change sides.
    oblique-crunch:
      name: Oblique Crunch
      aliases: [Side Crunch]
      setup: Lie on your side with your knees bent and your top hand behind your head.
      steps:
        - Lift your ribs toward your top hip.
        - Lower them slowly.
    heel-touch:
      name: Heel Touch
      aliases: [Heel Tap, Penguin Crunch]
      bodyWeightShare: 0.2
      setup: Lie on your back with your knees bent, shoulders lifted and arms at your sides.
      steps:
        - Bend sideways to touch one heel.
        - Bend the other way to touch the other.
    standing-oblique-crunch:
      name: Standing Oblique Crunch
      aliases: [Standing Side Crunch]
      secondary: [abs, hip_flexors]
      bodyWeightShare: 0.15
      setup: Stand with your hands behind your head and your elbows wide.
      steps:
        - Lift one knee to the side and bend that elbow down to meet it.
        - Stand tall again.
    stability-ball-side-crunch:
      name: Stability Ball Side Crunch
      equipment: stability_ball
      setup: Lie with one hip on a ball, your feet braced and your hands beside your head.
      steps:
        - Lift your ribs toward your top hip.
        - Lower your side back over the ball.
    cable-oblique-crunch:
      name: Cable Oblique Crunch
      aliases: [Twisting Cable Crunch]
      logging: weight_reps
      bodyWeightShare: 0
      equipment: cable
      setup: Kneel facing a high pulley and hold the rope beside your head.
      steps:
        - Curl down and turn one elbow toward the opposite knee.
        - Uncurl and change sides.
    oblique-v-up:
      name: Oblique V-Up
      aliases: [Side Jackknife]
      secondary: [abs, hip_flexors]
      setup: Lie on one hip with your legs straight, bottom arm on the floor and top hand behind your head.
      steps:
        - Lift your legs and torso toward each other.
        - Lower them under control.
