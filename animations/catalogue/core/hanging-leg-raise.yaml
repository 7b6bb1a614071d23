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
    hanging-oblique-knee-raise:
      name: Hanging Oblique Knee Raise
      aliases: [Twisting Knee Raise]
      primary: [obliques, abs]
      secondary: [hip_flexors, forearms]
      setup: Hang from a bar with straight arms and your legs together.
      steps:
        - Lift your knees toward one shoulder.
        - Lower them and change sides.
    parallel-bar-knee-tuck:
      name: Parallel Bar Knee Tuck
      aliases: [Dip Bar Knee Raise]
      secondary: [obliques, triceps]
      setup: Support yourself on parallel bars with your arms locked.
    ab-strap-knee-raise:
      name: Ab Strap Knee Raise
      aliases: [Ab Sling Knee Raise]
      secondary: [obliques, lats]
      setup: Hang with your upper arms resting in two slings.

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
    toes-to-bar:
      name: Toes-to-Bar
      aliases: [T2B]
      secondary: [obliques, forearms, lats]
      bodyWeightShare: 0.45
      setup: Hang from a bar with straight arms and your legs together.
      steps:
        - Raise your legs and curl your hips until your toes touch the bar.
        - Lower them under control.
    knees-to-elbows:
      name: Knees-to-Elbows
      aliases: [K2E]
      secondary: [obliques, forearms, lats]
      bodyWeightShare: 0.4
      setup: Hang from a bar with your hands shoulder-width apart.
      steps:
        - Curl your hips up until your knees touch your elbows.
        - Lower your legs under control.
    hanging-windshield-wiper:
      name: Hanging Windshield Wiper
      primary: [obliques, abs]
      secondary: [hip_flexors, lats, forearms]
      bodyWeightShare: 0.45
      setup: Hang from a bar and raise your straight legs until your feet are above it.
      steps:
        - Tip your legs to one side.
        - Sweep them over to the other side.
