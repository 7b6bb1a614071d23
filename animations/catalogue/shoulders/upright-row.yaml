- primary: [side_delts, traps]
  secondary: [front_delts, biceps, forearms]
  logging: weight_reps
  equipment: barbell
  steps:
    - Lead with your elbows and pull up along your body to chest height.
    - Lower until your arms are straight.
  exercises:
    barbell-upright-row:
      name: Barbell Upright Row
      aliases: [Upright Row]
      setup: Stand with the bar at your thighs in a shoulder-width overhand grip.
    cable-upright-row:
      name: Cable Upright Row
      setup: Stand close to a low pulley and hold a straight bar overhand at your thighs.
      equipment: cable
    dumbbell-upright-row:
      name: Dumbbell Upright Row
      setup: Stand with the dumbbells in front of your thighs, palms toward you.
      equipment: dumbbell
    ez-bar-upright-row:
      name: EZ-Bar Upright Row
      setup: Stand with the bar at your thighs, holding it overhand on its bends.
      equipment: ez_bar
    wide-grip-barbell-upright-row:
      name: Wide-Grip Barbell Upright Row
      setup: Stand with the bar at your thighs and your hands well outside your shoulders.
      primary: [side_delts]
      secondary: [traps, rear_delts, biceps, forearms]
    smith-machine-upright-row:
      name: Smith Machine Upright Row
      setup: Stand close to the bar, grip it overhand at your thighs and unhook it.
      equipment: smith_machine
    kettlebell-upright-row:
      name: Kettlebell Upright Row
      setup: Stand holding one kettlebell by its handle in both hands.
      equipment: kettlebell
    band-upright-row:
      name: Band Upright Row
      setup: Stand on a band and hold it overhand in front of your thighs.
      equipment: band
    single-arm-dumbbell-upright-row:
      name: Single-Arm Dumbbell Upright Row
      setup: Stand with one dumbbell in front of your thigh, palm toward you.
      equipment: dumbbell
      steps:
        - Lead with your elbow and pull the weight up to chest height.
        - Lower it until your arm is straight.
    dumbbell-monkey-row:
      name: Dumbbell Monkey Row
      aliases: [Armpit Row]
      setup: Stand with a dumbbell at each side, palms facing in.
      equipment: dumbbell
      steps:
        - Slide the weights up your sides toward your armpits, elbows out.
        - Lower them until your arms are straight.
