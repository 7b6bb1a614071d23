- primary: [obliques]
  secondary: [abs, hip_flexors]
  logging: body_weight
  bodyWeightShare: 0.3
  equipment: body_weight
  steps:
    - Turn your shoulders to bring your hands beside one hip.
    - Turn to the other side, keeping your chest up.
  exercises:
    russian-twist:
      name: Russian Twist
      aliases: [Weighted Russian Twist]
      setup: Sit leaning back with your knees bent, feet lifted and hands together.
