- primary: [lower_back]
  secondary: [glutes, hamstrings]
  logging: body_weight
  bodyWeightShare: 0.5
  equipment: body_weight
  steps:
    - Bend at the hips to lower your chest toward the floor.
    - Raise your torso until it is in line with your legs.
  exercises:
    back-extension:
      name: Back Extension
      aliases:
        - Hyperextension
        - 45-Degree Back Extension
        - Weighted Back Extension
        - Back Extension Hyperextension
        - Weighted Back Extension Hyperextension
      setup: Lock your ankles into a 45-degree bench, pad just below your hips, and cross your arms.
