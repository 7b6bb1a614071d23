- primary: [abs]
  secondary: [obliques, lats, hip_flexors]
  logging: body_weight
  bodyWeightShare: 0.5
  equipment: other
  steps:
    - Roll forward as far as you can without your lower back sagging.
    - Tighten your abs and pull yourself back.
  exercises:
    ab-wheel-rollout:
      name: Ab Wheel Rollout
      aliases: [Ab Wheel, Ab Roller, Kneeling Ab Rollout]
      setup: Kneel and hold the wheel on the floor under your shoulders.
