- primary: [abs]
  secondary: [obliques, front_delts, glutes]
  logging: time
  equipment: body_weight
  steps:
    - Brace your abs and hold a straight line from head to heels.
    - Breathe steadily and do not let your hips sag.
  exercises:
    plank:
      name: Plank
      aliases: [Forearm Plank, Front Plank, Weighted Plank]
      setup: Rest on your forearms and toes with your elbows under your shoulders.
    high-plank:
      name: High Plank
      aliases: [Straight-Arm Plank]
      setup: Rest on your hands and toes with your wrists under your shoulders.
    knee-plank:
      name: Knee Plank
      aliases: [Modified Plank]
      setup: Rest on your forearms and knees with your elbows under your shoulders.
      steps:
        - Brace your abs and hold a straight line from head to knees.
    long-lever-plank:
      name: Long-Lever Plank
      aliases: [Extended Plank]
      secondary: [obliques, front_delts, glutes, lats]
      setup: Rest on your forearms and toes with your elbows well ahead of your shoulders.
    feet-elevated-plank:
      name: Feet-Elevated Plank
      aliases: [Decline Plank]
      setup: Rest your forearms on the floor and your toes on a bench.
    incline-plank:
      name: Incline Plank
      setup: Rest your forearms on a bench and your toes on the floor.
    single-leg-plank:
      name: Single-Leg Plank
      setup: Rest on your forearms and toes, then lift one foot off the floor.
    single-arm-plank:
      name: Single-Arm Plank
      primary: [abs, obliques]
      secondary: [front_delts, glutes]
      setup: Rest on your hands and toes with your feet wide, then reach one arm forward.
    stability-ball-plank:
      name: Stability Ball Plank
      aliases: [Swiss Ball Plank]
      equipment: stability_ball
      setup: Rest your forearms on a ball and your toes on the floor.
    suspension-plank:
      name: Suspension Plank
      aliases: [TRX Plank]
      equipment: suspension
      setup: Rest on your forearms with your feet in the cradles.
    bear-plank:
      name: Bear Plank
      aliases: [Bear Hold, Quadruped Hover]
      secondary: [obliques, quads, front_delts]
      setup: Start on all fours with your toes tucked under.
      steps:
        - Lift your knees just off the floor.
        - Hold with your back flat.
    reverse-plank:
      name: Reverse Plank
      primary: [glutes, lower_back]
      secondary: [hamstrings, rear_delts, triceps, abs]
      setup: Sit with your legs straight and your hands on the floor behind your hips.
      steps:
        - Lift your hips into a straight line from shoulders to heels.
        - Hold with your chest open.
