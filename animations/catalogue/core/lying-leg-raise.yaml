- primary: [abs, hip_flexors]
  secondary: [obliques]
  logging: body_weight
  bodyWeightShare: 0.35
  equipment: body_weight
  steps:
    - Press your lower back down and raise your straight legs until they point up.
    - Lower them slowly, stopping before your back arches.
  exercises:
    lying-leg-raise:
      name: Lying Leg Raise
      aliases: [Flat Leg Raise, Leg Raise]
      setup: Lie on your back with your legs together and your hands by your hips.
