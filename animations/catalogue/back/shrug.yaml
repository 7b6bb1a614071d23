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
    behind-the-back-barbell-shrug:
      name: Behind-the-Back Barbell Shrug
      setup: Stand with the bar behind your thighs, palms facing back.
    snatch-grip-shrug:
      name: Snatch-Grip Shrug
      aliases: [Wide-Grip Barbell Shrug]
      setup: Stand with the bar at your hips and your hands out near the collars.
    trap-bar-shrug:
      name: Trap Bar Shrug
      aliases: [Hex Bar Shrug]
      setup: Stand inside a trap bar holding its handles at your sides.
      equipment: trap_bar
    smith-machine-shrug:
      name: Smith Machine Shrug
      setup: Stand with the bar in front of your thighs, grip it overhand and unhook it.
      equipment: smith_machine
    behind-the-back-smith-machine-shrug:
      name: Behind-the-Back Smith Machine Shrug
      setup: Stand with the bar behind your thighs, palms facing back, and unhook it.
      equipment: smith_machine
    machine-shrug:
      name: Machine Shrug
      aliases: [Plate-Loaded Shrug]
      setup: Stand between the machine's levers and hold a handle at each side.
      equipment: machine
    cable-shrug:
      name: Cable Shrug
      setup: Stand close to a low pulley and hold a straight bar at your thighs.
      equipment: cable
    seated-dumbbell-shrug:
      name: Seated Dumbbell Shrug
      setup: Sit on the end of a bench with a dumbbell hanging at each side.
      equipment: dumbbell
    kettlebell-shrug:
      name: Kettlebell Shrug
      setup: Stand with a kettlebell at each side.
      equipment: kettlebell
    band-shrug:
      name: Band Shrug
      setup: Stand on a band and hold an end at each side.
      equipment: band
    calf-machine-shrug:
      name: Calf Machine Shrug
      aliases: [Gripless Shrug]
      setup: Stand flat-footed in a calf raise machine with the pads on your shoulders.
      secondary: []
      equipment: machine
    overhead-barbell-shrug:
      name: Overhead Barbell Shrug
      aliases: [Overhead Shrug]
      setup: Stand with the bar locked out overhead, hands wider than your shoulders.
      secondary: [serratus, front_delts, triceps]
    single-arm-dumbbell-shrug:
      name: Single-Arm Dumbbell Shrug
      setup: Stand with a dumbbell at one side and your other hand on your hip.
      equipment: dumbbell
      steps:
        - Lift that shoulder toward your ear without leaning.
        - Lower it all the way.
    barbell-power-shrug:
      name: Barbell Power Shrug
      aliases: [Power Shrug]
      setup: Stand with the bar at your thighs, then bend your hips and knees a little.
      secondary: [forearms, glutes, quads]
      steps:
        - Stand up fast and finish with a hard shrug, keeping your arms straight.
        - Let the bar settle back to your thighs.

- primary: [traps, upper_back]
  secondary: [rear_delts, forearms]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - With straight arms, draw your shoulder blades back and together.
    - Let them spread apart again.
  exercises:
    kelso-shrug:
      name: Kelso Shrug
      aliases: [Incline Dumbbell Shrug, Chest-Supported Shrug]
      setup: Lie chest down on an incline bench with a dumbbell hanging from each hand.
    seated-cable-scapular-retraction:
      name: Seated Cable Scapular Retraction
      aliases: [Seated Cable Row Shrug]
      setup: Sit tall at a low pulley with your feet braced and hold the handle at arm's length.
      equipment: cable
    scapular-row:
      name: Scapular Row
      aliases: [Inverted Row Shrug]
      setup: Hang under a waist-high bar with your body straight and your heels on the floor.
      logging: body_weight
      bodyWeightShare: 0.6
      equipment: body_weight
    scapular-dip:
      name: Scapular Dip
      aliases: [Dip Shrug, Reverse Shrug]
      setup: Support yourself on parallel bars with straight arms.
      primary: [traps]
      secondary: [lats, chest, serratus]
      logging: body_weight
      bodyWeightShare: 1
      equipment: body_weight
      steps:
        - Keep your elbows locked and let your body sink between your shoulders.
        - Push the bars down to lift yourself as high as you can.
