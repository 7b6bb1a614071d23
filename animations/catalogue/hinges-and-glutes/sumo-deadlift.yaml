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
    dumbbell-sumo-deadlift:
      name: Dumbbell Sumo Deadlift
      equipment: dumbbell
      setup: Stand wide with your toes out and hold two dumbbells low between your shins.
    kettlebell-sumo-deadlift:
      name: Kettlebell Sumo Deadlift
      equipment: kettlebell
      setup: Stand wide over a kettlebell with your toes out and grip it with both hands.
    smith-machine-sumo-deadlift:
      name: Smith Machine Sumo Deadlift
      equipment: smith_machine
      setup: Set the bar at its lowest stop, stand wide and grip it inside your legs.
    deficit-sumo-deadlift:
      name: Deficit Sumo Deadlift
      setup: Stand wide with each foot on a low platform and grip the bar inside your legs.
