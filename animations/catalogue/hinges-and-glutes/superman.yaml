- primary: [lower_back]
  secondary: [glutes, hamstrings, upper_back]
  logging: body_weight
  bodyWeightShare: 0.25
  equipment: body_weight
  steps:
    - Lift your arms, chest and legs off the floor, looking down.
    - Lower them slowly.
  exercises:
    superman:
      name: Superman
      setup: Lie face down with your arms stretched overhead.
    superman-hold:
      name: Superman Hold
      aliases: [Arch Hold]
      logging: time
      bodyWeightShare: 0
      setup: Lie face down with your arms stretched overhead.
      steps:
        - Lift your arms, chest and legs off the floor.
        - Hold with your neck long.
    alternating-superman:
      name: Alternating Superman
      aliases: [Pilates Swimming]
      setup: Lie face down with your arms stretched overhead.
      steps:
        - Lift one arm and the opposite leg.
        - Lower them and change sides.
    floor-back-extension:
      name: Floor Back Extension
      aliases: [Dorsal Raise]
      secondary: [glutes, upper_back]
      setup: Lie face down with your hands beside your head.
      steps:
        - Lift your chest, keeping your feet on the floor.
        - Lower it slowly.
