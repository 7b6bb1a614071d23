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
    wide-grip-barbell-bench-press:
      name: Wide-Grip Barbell Bench Press
      setup: Lie on a flat bench and grip the bar at about twice your shoulder width.
    smith-machine-bench-press:
      name: Smith Machine Bench Press
      aliases: [Flat Smith Machine Bench Press]
      setup: Lie on a flat bench with the bar over your mid-chest and unhook it.
      equipment: smith_machine
    feet-up-bench-press:
      name: Feet-Up Bench Press
      aliases: [Legs-Up Bench Press]
      setup: Lie on a flat bench with your hips and knees bent and your feet in the air.
    larsen-press:
      name: Larsen Press
      aliases: [Larsen Bench Press]
      setup: Lie on a flat bench with your legs held straight out and your feet off the floor.
    swiss-bar-bench-press:
      name: Swiss Bar Bench Press
      aliases: [Football Bar Bench Press, Multi-Grip Bench Press]
      setup: Lie on a flat bench and hold a Swiss bar with your palms facing each other.
      steps:
        - Lower the bar to your lower chest with your elbows tucked.
        - Press it back up until your arms are straight.
    banded-barbell-bench-press:
      name: Banded Barbell Bench Press
      aliases: [Bench Press Against Bands]
      setup: Run a band from the floor to each end of the bar and lie on a flat bench.
    reverse-band-bench-press:
      name: Reverse Band Bench Press
      setup: Hang the bar from the top of a rack by two bands and lie on a flat bench under it.
    bench-press-with-chains:
      name: Bench Press with Chains
      aliases: [Chain Bench Press]
      setup: Hang a chain from each end of the bar so it reaches the floor, and lie on a flat bench.
    cambered-bar-bench-press:
      name: Cambered Bar Bench Press
      aliases: [Deficit Bench Press]
      setup: Lie on a flat bench with the bar's raised middle over your chest.
      steps:
        - Lower the bar until your hands sink just below chest level.
        - Press it back up until your arms are straight.
    reverse-grip-barbell-bench-press:
      name: Reverse-Grip Barbell Bench Press
      aliases: [Underhand Bench Press]
      setup: Lie on a flat bench and take an underhand grip with your thumbs around the bar.
      steps:
        - Lower the bar to your lower chest with your elbows tucked.
        - Press it back up until your arms are straight.
    guillotine-press:
      name: Guillotine Press
      aliases: [Neck Press]
      setup: Lie on a flat bench with a light bar, a wide grip and a spotter.
      steps:
        - Lower the bar toward your collarbones with your elbows out wide.
        - Stop short of your neck and press it back up.
    board-press:
      name: Board Press
      aliases: [Block Bench Press]
      setup: Lie on a flat bench with a board or bench block on your chest.
      primary: [chest, triceps]
      secondary: [front_delts]
      steps:
        - Lower the bar until it touches the board.
        - Press it back up until your arms are straight.
    pin-bench-press:
      name: Pin Bench Press
      aliases: [Pin Press, Dead Bench Press]
      setup: Lie on a flat bench in a rack with the bar on pins just above your chest.
      steps:
        - Press the bar from a dead stop until your arms are straight.
        - Lower it until it rests on the pins again.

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
      equipment: smith_machine
    reverse-grip-incline-barbell-bench-press:
      name: Reverse-Grip Incline Barbell Bench Press
      setup: Lie on an incline bench and take an underhand grip with your thumbs around the bar.
      steps:
        - Lower the bar to your lower chest with your elbows tucked.
        - Press it up over your shoulders until your arms are straight.

- primary: [chest]
  secondary: [triceps, front_delts]
  logging: weight_reps
  equipment: barbell
  steps:
    - Lower the bar to your lower chest.
    - Press it back up until your arms are straight.
  exercises:
    decline-barbell-bench-press:
      name: Decline Barbell Bench Press
      aliases: [Decline Bench Press]
      setup: Hook your legs into a decline bench and grip the bar a little wider than your shoulders.
    decline-smith-machine-bench-press:
      name: Decline Smith Machine Bench Press
      setup: Lie on a decline bench with the bar over your lower chest and unhook it.
      equipment: smith_machine
