- primary: [chest, triceps]
  secondary: [front_delts]
  logging: weight_reps
  equipment: barbell
  steps:
    - Lower until your upper arms rest lightly on the floor.
    - Press back up until your arms are straight.
  exercises:
    barbell-floor-press:
      name: Barbell Floor Press
      aliases: [Floor Press]
      setup: Lie on the floor and hold the bar over your chest, hands a little wider than your shoulders.
    dumbbell-floor-press:
      name: Dumbbell Floor Press
      setup: Lie on the floor with your knees bent and a dumbbell over each shoulder.
      equipment: dumbbell
    double-kettlebell-floor-press:
      name: Double Kettlebell Floor Press
      setup: Lie on the floor with your knees bent and a kettlebell over each shoulder.
      equipment: kettlebell
    dumbbell-bridge-press:
      name: Dumbbell Bridge Press
      aliases: [Glute Bridge Floor Press]
      setup: Lie on the floor with a dumbbell over each shoulder and hold your hips up in a bridge.
      secondary: [front_delts, glutes]
      equipment: dumbbell
    band-floor-press:
      name: Band Floor Press
      setup: Lie on a band that runs under your upper back and hold its ends over your shoulders.
      equipment: band
    alternating-kettlebell-floor-press:
      name: Alternating Kettlebell Floor Press
      setup: Lie on the floor with a kettlebell in each hand and both upper arms down.
      equipment: kettlebell
      steps:
        - Press one bell until your arm is straight, then lower it.
        - Repeat with the other arm.

- primary: [chest, triceps]
  secondary: [front_delts, obliques]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Lower until your upper arm rests lightly on the floor.
    - Press back up without letting your torso roll.
  exercises:
    single-arm-dumbbell-floor-press:
      name: Single-Arm Dumbbell Floor Press
      setup: Lie on the floor with your knees bent and one dumbbell over your shoulder.
    kettlebell-floor-press:
      name: Kettlebell Floor Press
      aliases: [Single-Arm Kettlebell Floor Press]
      setup: Lie on the floor with your knees bent and one kettlebell over your shoulder.
      equipment: kettlebell
