- primary: [obliques]
  secondary: [abs, hip_flexors]
  logging: weight_reps
  equipment: body_weight
  steps:
    - Turn your shoulders to bring your hands beside one hip.
    - Turn to the other side, keeping your chest up.
  exercises:
    russian-twist:
      name: Russian Twist
      aliases: [Weighted Russian Twist]
      logging: body_weight
      bodyWeightShare: 0.3
      setup: Sit leaning back with your knees bent, feet lifted and hands together.
    dumbbell-russian-twist:
      name: Dumbbell Russian Twist
      equipment: dumbbell
      setup: Sit leaning back with your feet lifted and hold a dumbbell in both hands.
    medicine-ball-russian-twist:
      name: Medicine Ball Russian Twist
      equipment: medicine_ball
      setup: Sit leaning back with your feet lifted and hold a ball in both hands.
    kettlebell-russian-twist:
      name: Kettlebell Russian Twist
      equipment: kettlebell
      setup: Sit leaning back with your feet lifted and hold a kettlebell by the horns.
    plate-russian-twist:
      name: Plate Russian Twist
      equipment: plate
      setup: Sit leaning back with your feet lifted and hold a plate by its edges.
    stability-ball-russian-twist:
      name: Stability Ball Russian Twist
      secondary: [abs, glutes]
      logging: body_weight
      bodyWeightShare: 0.3
      equipment: stability_ball
      setup: Lie with your upper back on a ball, hips lifted and hands together above your chest.
      steps:
        - Roll onto one shoulder to point your arms to the side.
        - Turn to the other side, keeping your hips up.
