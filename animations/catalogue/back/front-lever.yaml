- primary: [lats]
  secondary: [upper_back, rear_delts, triceps, abs, forearms]
  logging: time
  equipment: body_weight
  steps:
    - Press the bar toward your hips with straight arms until your back is level, facing up.
    - Hold there with your hips as high as your shoulders.
  exercises:
    front-lever:
      name: Front Lever
      aliases: [Front Lever Hold, Full Front Lever]
      setup: Hang from a bar overhand with your legs straight and together.
    tuck-front-lever:
      name: Tuck Front Lever
      setup: Hang from a bar overhand and pull your knees tight to your chest.
    advanced-tuck-front-lever:
      name: Advanced Tuck Front Lever
      setup: Hang from a bar overhand with a flat back and your hips and knees at right angles.
    single-leg-front-lever:
      name: Single-Leg Front Lever
      aliases: [One-Leg Front Lever]
      setup: Hang from a bar overhand with one leg straight and the other knee at your chest.
    straddle-front-lever:
      name: Straddle Front Lever
      setup: Hang from a bar overhand with your legs straight and wide apart.

- primary: [lats]
  secondary: [upper_back, rear_delts, triceps, abs, forearms]
  logging: body_weight
  bodyWeightShare: 1
  equipment: body_weight
  steps:
    - With straight arms, raise your body until it is level and facing up.
    - Lower it back to the hang without bending at the hips.
  exercises:
    front-lever-raise:
      name: Front Lever Raise
      aliases: [Front Lever Pull]
      setup: Hang from a bar overhand with your legs straight and together.
    tuck-front-lever-row:
      name: Tuck Front Lever Row
      aliases: [Tuck Front Lever Pull-Up]
      setup: Hang from a bar with your knees at your chest and your back level with the floor.
      primary: [lats, upper_back]
      secondary: [biceps, rear_delts, abs, forearms]
      steps:
        - Pull your body up toward the bar, keeping your back level.
        - Lower yourself until your arms are straight.
    front-lever-row:
      name: Front Lever Row
      aliases: [Front Lever Pull-Up]
      setup: Hang from a bar with your whole body straight, level and facing up.
      primary: [lats, upper_back]
      secondary: [biceps, rear_delts, abs, forearms]
      steps:
        - Pull your waist up toward the bar, keeping your body level.
        - Lower yourself until your arms are straight.
    ice-cream-maker:
      name: Ice Cream Maker
      setup: Start at the top of a pull-up with your body straight.
      secondary: [upper_back, rear_delts, biceps, abs, forearms]
      steps:
        - Lean back and straighten your arms as your body swings up level.
        - Pull back to the top of the pull-up as your legs drop.
