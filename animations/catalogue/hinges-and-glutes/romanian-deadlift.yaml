- primary: [hamstrings, glutes]
  secondary: [lower_back, adductors, forearms]
  logging: weight_reps
  equipment: barbell
  steps:
    - With soft knees and a flat back, push your hips back until your hamstrings are stretched.
    - Drive your hips forward to stand tall.
  exercises:
    barbell-romanian-deadlift:
      name: Barbell Romanian Deadlift
      aliases: [Romanian Deadlift, RDL]
      setup: Stand hip-width and hold the bar against your thighs with an overhand grip.
    dumbbell-romanian-deadlift:
      name: Dumbbell Romanian Deadlift
      aliases: [Dumbbell RDL]
      equipment: dumbbell
      setup: Stand hip-width and hold two dumbbells in front of your thighs.
