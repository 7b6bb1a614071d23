- primary: [triceps]
  secondary: [forearms]
  logging: weight_reps
  equipment: barbell
  steps:
    - Bend your elbows to lower the bar toward your forehead.
    - Straighten your arms, keeping your upper arms still.
  exercises:
    barbell-skull-crusher:
      name: Barbell Skull Crusher
      aliases: [Barbell Skullcrusher, Lying Barbell Triceps Extension]
      setup: Lie on a flat bench with the bar over your shoulders in a narrow overhand grip.

- primary: [triceps]
  secondary: [forearms]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Bend your elbows to lower your hands beside your head.
    - Straighten your arms, keeping your upper arms still.
  exercises:
    dumbbell-skull-crusher:
      name: Dumbbell Skull Crusher
      aliases: [Dumbbell Skullcrusher, Lying Dumbbell Triceps Extension]
      setup: Lie on a flat bench with the dumbbells over your shoulders, palms facing each other.
