- primary: [abs]
  secondary: [hip_flexors, obliques]
  logging: body_weight
  bodyWeightShare: 0.5
  equipment: body_weight
  steps:
    - Curl your head, shoulders and back up until you are sitting.
    - Roll back down under control.
  exercises:
    sit-up:
      name: Sit-Up
      aliases: [Weighted Sit-Up]
      setup: Lie on your back with your knees bent, feet flat and arms crossed on your chest.
