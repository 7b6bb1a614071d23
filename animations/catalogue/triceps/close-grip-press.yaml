- primary: [triceps, chest]
  secondary: [front_delts]
  logging: weight_reps
  equipment: barbell
  steps:
    - Lower the bar to your chest with your elbows close to your sides.
    - Press it back up until your arms are straight.
  exercises:
    close-grip-barbell-bench-press:
      name: Close-Grip Barbell Bench Press
      aliases: [Close-Grip Bench Press, Narrow-Grip Bench Press]
      setup: Lie on a flat bench and grip the bar at shoulder width.
