- primary: [lats, chest]
  secondary: [triceps, serratus]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - With your elbows slightly bent, lower the weight in an arc behind your head.
    - Pull it back over your chest, keeping your ribs down.
  exercises:
    dumbbell-pullover:
      name: Dumbbell Pullover
      aliases: [Pullover]
      setup: Lie along a flat bench and hold one dumbbell over your chest in both hands.
    machine-pullover:
      name: Machine Pullover
      aliases: [Nautilus Pullover]
      setup: Sit with your elbows on the pads and your hands on the bar above your head.
      primary: [lats]
      secondary: [chest, triceps, rear_delts]
      equipment: machine
      steps:
        - Drive your elbows forward and down until the bar reaches your waist.
        - Let it swing slowly back overhead.
    cross-bench-dumbbell-pullover:
      name: Cross-Bench Dumbbell Pullover
      setup: Lie with your upper back across a bench, hips low, and hold one dumbbell over your chest.
    decline-dumbbell-pullover:
      name: Decline Dumbbell Pullover
      setup: Lie on a decline bench and hold one dumbbell over your chest in both hands.
    stability-ball-dumbbell-pullover:
      name: Stability Ball Dumbbell Pullover
      setup: Rest your upper back on a ball, lift your hips and hold one dumbbell over your chest.
    barbell-pullover:
      name: Barbell Pullover
      aliases: [Straight-Arm Barbell Pullover]
      setup: Lie on a flat bench with the bar over your chest in a shoulder-width overhand grip.
      equipment: barbell
    bent-arm-ez-bar-pullover:
      name: Bent-Arm EZ-Bar Pullover
      aliases: [EZ-Bar Pullover, Bent-Arm Pullover]
      setup: Lie with your head at the end of a bench and the bar at your chest in a narrow grip.
      equipment: ez_bar
      steps:
        - Keep your elbows at a right angle and lower the bar behind your head.
        - Pull it back over your face to your chest.
    kettlebell-pullover:
      name: Kettlebell Pullover
      setup: Lie on the floor with your knees bent and hold a kettlebell by its horns over your chest.
      secondary: [triceps, serratus, abs]
      equipment: kettlebell
    lying-cable-pullover:
      name: Lying Cable Pullover
      setup: Lie on a bench with your head toward a low pulley and hold the bar behind your head.
      primary: [lats]
      secondary: [chest, triceps, serratus]
      equipment: cable
      steps:
        - With your arms almost straight, pull the bar in an arc until it is over your chest.
        - Let it return slowly behind your head.
