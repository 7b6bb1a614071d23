- primary: [chest]
  secondary: [triceps, front_delts]
  logging: weight_reps
  equipment: barbell
  steps:
    - Lower the bar to your mid-chest with your elbows under your wrists.
    - Press it back up until your arms are straight.
  exercises:
    barbell-bench-press:
      name: Barbell Bench Press
      aliases: [Flat Barbell Bench Press, Bench Press]
      setup: Lie on a flat bench and grip the bar a little wider than your shoulders.

- primary: [chest]
  secondary: [front_delts, triceps]
  logging: weight_reps
  equipment: barbell
  steps:
    - Lower the bar to your upper chest.
    - Press it up over your shoulders until your arms are straight.
  exercises:
    incline-barbell-bench-press:
      name: Incline Barbell Bench Press
      aliases: [Incline Bench Press]
      setup: Lie on a bench set to 30 to 45 degrees and grip the bar wider than your shoulders.
    incline-smith-machine-bench-press:
      name: Incline Smith Machine Bench Press
      aliases: [Smith Machine Incline Press]
      setup: Lie on an incline bench under the bar, grip it wider than your shoulders and unhook it.
