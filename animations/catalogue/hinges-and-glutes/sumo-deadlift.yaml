- primary: [glutes, quads, adductors]
  secondary: [hamstrings, lower_back, traps, forearms]
  logging: weight_reps
  equipment: barbell
  steps:
    - Push your knees out and stand up with your back flat.
    - Bend your hips and knees to lower the weight between your feet.
  exercises:
    barbell-sumo-deadlift:
      name: Barbell Sumo Deadlift
      aliases: [Sumo Deadlift]
      setup: Stand wide with your toes turned out and grip the bar inside your legs.
