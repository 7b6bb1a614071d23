- primary: [glutes, hamstrings, lower_back]
  secondary: [quads, traps, lats, forearms]
  logging: weight_reps
  equipment: barbell
  steps:
    - With your back flat, push the floor away and stand tall.
    - Push your hips back, then bend your knees to lower the weight.
  exercises:
    barbell-deadlift:
      name: Barbell Deadlift
      aliases: [Deadlift, Conventional Deadlift]
      setup: Stand hip-width with the bar over your mid-foot and grip it just outside your legs.
