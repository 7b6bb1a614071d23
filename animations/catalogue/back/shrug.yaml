- primary: [traps]
  secondary: [forearms]
  logging: weight_reps
  equipment: barbell
  steps:
    - Lift your shoulders toward your ears without bending your elbows.
    - Lower them all the way.
  exercises:
    barbell-shrug:
      name: Barbell Shrug
      setup: Stand with the bar in front of your thighs in an overhand grip.
    dumbbell-shrug:
      name: Dumbbell Shrug
      aliases: [Shrug]
      setup: Stand with a dumbbell at each side, palms facing in.
      equipment: dumbbell
