- primary: [front_delts, side_delts]
  secondary: [triceps, traps, quads, upper_back]
  logging: weight_reps
  equipment: barbell
  steps:
    - Press the bar overhead without rising.
    - Lower it to where it started.
  exercises:
    sots-press:
      name: Sots Press
      aliases: [Press in Clean]
      setup: Sit in a deep squat with a light bar on the front of your shoulders.
    snatch-grip-sots-press:
      name: Snatch-Grip Sots Press
      aliases: [Press in Snatch]
      setup: Sit in a deep squat with a light bar on your upper back in a very wide grip.
    snatch-grip-push-press:
      name: Snatch-Grip Push Press
      aliases: [Snatch Push Press]
      setup: Stand with the bar on your upper back in a very wide grip.
      steps:
        - Dip your knees, then drive the bar overhead as your legs straighten.
        - Lower it to your upper back with soft knees.
