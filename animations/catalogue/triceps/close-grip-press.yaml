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
    close-grip-incline-bench-press:
      name: Close-Grip Incline Bench Press
      setup: Lie on an incline bench and grip the bar at shoulder width.
    close-grip-decline-bench-press:
      name: Close-Grip Decline Bench Press
      setup: Hook your legs into a decline bench and grip the bar at shoulder width.
    close-grip-smith-machine-bench-press:
      name: Close-Grip Smith Machine Bench Press
      setup: Lie on a flat bench under the bar, grip it at shoulder width and unhook it.
      equipment: smith_machine
    close-grip-ez-bar-press:
      name: Close-Grip EZ-Bar Press
      setup: Lie on a flat bench with the bar over your chest, held overhand on its inner bends.
      equipment: ez_bar
    close-grip-dumbbell-press:
      name: Close-Grip Dumbbell Press
      aliases: [Close-Grip Dumbbell Bench Press]
      setup: Lie on a flat bench with the dumbbells almost touching over your chest, palms facing.
      equipment: dumbbell
      steps:
        - Lower the weights to your lower chest with your elbows brushing your sides.
        - Press them back up until your arms are straight.
    close-grip-floor-press:
      name: Close-Grip Floor Press
      setup: Lie on the floor and hold the bar over your chest at shoulder width.
      primary: [triceps]
      secondary: [chest, front_delts]
      steps:
        - Lower the bar with your elbows tucked until your upper arms touch the floor.
        - Press it back up until your arms are straight.
    bench-press-lockout:
      name: Bench Press Lockout
      aliases: [Rack Lockout]
      setup: Lie on a flat bench in a rack with the bar on pins a hand's length below lockout.
      primary: [triceps]
      secondary: [chest, front_delts]
      steps:
        - Press the bar off the pins until your arms are straight.
        - Lower it until it rests on the pins again.

- primary: [triceps]
  secondary: [chest, front_delts]
  logging: weight_reps
  equipment: barbell
  steps:
    - Let your elbows travel forward as you lower the weight toward your chin.
    - Press back up when your forearms meet your biceps.
  exercises:
    jm-press:
      name: JM Press
      setup: Lie on a flat bench with the bar over your upper chest in a shoulder-width grip.
    smith-machine-jm-press:
      name: Smith Machine JM Press
      setup: Lie on a flat bench with the bar over your chin, grip it at shoulder width and unhook it.
      equipment: smith_machine
    dumbbell-jm-press:
      name: Dumbbell JM Press
      setup: Lie on a flat bench with the dumbbells over your shoulders, palms facing each other.
      equipment: dumbbell
      steps:
        - Let your elbows travel forward as you lower the weights to the front of your shoulders.
        - Press back up when your forearms meet your biceps.
