- primary: [quads]
  secondary: [obliques, triceps, serratus]
  logging: distance
  equipment: body_weight
  steps:
    - Crawl forward, moving one hand and the opposite foot together.
    - Keep your back flat and your hips low.
  exercises:
    bear-crawl:
      name: Bear Crawl
      primary: [abs, front_delts, quads]
      setup: Start on all fours with your knees just off the floor.
    crab-walk:
      name: Crab Walk
      primary: [triceps, glutes]
      secondary: [rear_delts, hamstrings, abs]
      setup: Sit with your hands behind you and your feet flat, then lift your hips.
      steps:
        - Walk on your hands and feet without letting your hips drop.
    duck-walk:
      name: Duck Walk
      secondary: [glutes, calves, adductors]
      setup: Sink into a deep squat with your chest up.
      steps:
        - Walk forward in short steps without rising.
