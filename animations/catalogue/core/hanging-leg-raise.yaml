- primary: [abs, hip_flexors]
  secondary: [obliques, forearms]
  logging: body_weight
  bodyWeightShare: 0.3
  equipment: body_weight
  steps:
    - Lift your knees toward your chest, curling your hips up at the top.
    - Lower your legs without swinging.
  exercises:
    hanging-knee-raise:
      name: Hanging Knee Raise
      setup: Hang from a bar with straight arms and your legs together.
    captains-chair-knee-raise:
      name: Captain's Chair Knee Raise
      aliases: [Vertical Knee Raise, Knee Raise Parallel Bars]
      secondary: [obliques]
      setup: Support yourself on your forearms with your back against the pad.

- primary: [abs, hip_flexors]
  secondary: [obliques, forearms]
  logging: body_weight
  bodyWeightShare: 0.35
  equipment: body_weight
  steps:
    - Raise your straight legs to hip height or above.
    - Lower them without swinging.
  exercises:
    hanging-leg-raise:
      name: Hanging Leg Raise
      setup: Hang from a bar with straight arms and your legs together.
    captains-chair-leg-raise:
      name: Captain's Chair Leg Raise
      aliases: [Vertical Leg Raise]
      secondary: [obliques]
      setup: Support yourself on your forearms with your back against the pad.
    parallel-bar-leg-raise:
      name: Parallel Bar Leg Raise
      aliases: [Dip Bar Leg Raise]
      secondary: [obliques, triceps]
      setup: Support yourself on parallel bars with your arms locked.
