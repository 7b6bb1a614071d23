- primary: [abs]
  secondary: [hip_flexors, obliques, quads]
  logging: time
  equipment: body_weight
  steps:
    - Press your lower back down and lift your shoulders and legs.
    - Hold that shape and keep breathing.
  exercises:
    hollow-body-hold:
      name: Hollow Body Hold
      aliases: [Hollow Hold, Dish Hold]
      setup: Lie on your back with your legs straight and your arms overhead.
    tuck-hollow-hold:
      name: Tuck Hollow Hold
      secondary: [hip_flexors, obliques]
      setup: Lie on your back with your knees bent and your arms reaching toward your feet.
    hollow-rock:
      name: Hollow Rock
      aliases: [Hollow Body Rock]
      logging: body_weight
      bodyWeightShare: 0.3
      setup: Lie on your back with your straight legs, shoulders and overhead arms off the floor.
      steps:
        - Rock back and forth without changing that shape.
    v-sit-hold:
      name: V-Sit Hold
      aliases: [Boat Pose]
      setup: Sit with your knees bent and lean back with a long spine.
      steps:
        - Lift and straighten your legs, reaching your arms forward.
        - Balance there with your chest up.
    pilates-hundred:
      name: Pilates Hundred
      setup: Lie on your back with your shoulders curled up and your straight legs lifted.
      steps:
        - Pump your straight arms up and down beside your hips.
        - Breathe in for five beats and out for five.

- primary: [abs, hip_flexors]
  secondary: [triceps, quads, serratus]
  logging: time
  equipment: body_weight
  steps:
    - Lift your straight legs until they are level with the floor.
    - Hold with your arms straight.
  exercises:
    l-sit:
      name: L-Sit
      aliases: [L-Sit Hold, Parallette L-Sit]
      setup: Sit between two parallettes and press down on them to lift your hips.
    hanging-l-sit:
      name: Hanging L-Sit
      aliases: [L-Hang]
      secondary: [quads, forearms, lats]
      setup: Hang from a bar with your legs together.
    tuck-l-sit:
      name: Tuck L-Sit
      aliases: [Tuck Sit]
      secondary: [triceps, serratus]
      setup: Sit between two parallettes and press down on them to lift your hips.
      steps:
        - Pull your knees to your chest.
        - Hold with your arms straight.
