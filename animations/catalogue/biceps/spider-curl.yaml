- primary: [biceps]
  secondary: [forearms]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Curl toward your shoulders, keeping your elbows pointed at the floor.
    - Lower until your arms hang straight.
  exercises:
    dumbbell-spider-curl:
      name: Dumbbell Spider Curl
      aliases: [Spider Curl, Prone Incline Dumbbell Curl]
      setup: Lie chest down on an incline bench with the dumbbells hanging, palms forward.
