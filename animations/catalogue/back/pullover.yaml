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
