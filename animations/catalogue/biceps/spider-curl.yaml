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
    barbell-spider-curl:
      name: Barbell Spider Curl
      aliases: [Prone Incline Barbell Curl]
      setup: Lie chest down on an incline bench with the bar hanging in an underhand grip.
      equipment: barbell
    ez-bar-spider-curl:
      name: EZ-Bar Spider Curl
      setup: Lie chest down on an incline bench and hold the bar underhand on its bends.
      equipment: ez_bar
    spider-hammer-curl:
      name: Spider Hammer Curl
      setup: Lie chest down on an incline bench with the dumbbells hanging, palms facing each other.
      primary: [biceps, forearms]
      secondary: []
