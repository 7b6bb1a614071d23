- primary: [glutes, hamstrings, lower_back]
  secondary: [quads, traps, lats, forearms]
  logging: weight_reps
  equipment: barbell
  steps:
    - With your back flat, push the floor away and stand tall.
    - Push your hips back, then bend your knees to lower the weight.
  exercises:
    barbell-deadlift:
      name: Barbell Deadlift
      aliases: [Deadlift, Conventional Deadlift]
      setup: Stand hip-width with the bar over your mid-foot and grip it just outside your legs.
    trap-bar-deadlift:
      name: Trap Bar Deadlift
      aliases: [Hex Bar Deadlift, High-Handle Trap Bar Deadlift, Trap Bar Squat]
      primary: [glutes, quads]
      secondary: [hamstrings, lower_back, traps, forearms]
      equipment: trap_bar
      setup: Stand inside the bar, then bend your hips and knees to grip the raised handles.
    low-handle-trap-bar-deadlift:
      name: Low-Handle Trap Bar Deadlift
      primary: [glutes, quads]
      secondary: [hamstrings, lower_back, traps, forearms]
      equipment: trap_bar
      setup: Turn the raised handles down, stand inside the bar and grip the level handles.
    dumbbell-deadlift:
      name: Dumbbell Deadlift
      equipment: dumbbell
      setup: Bend your hips and knees and hold two dumbbells beside your shins.
    kettlebell-deadlift:
      name: Kettlebell Deadlift
      equipment: kettlebell
      setup: Stand over a kettlebell and hinge to grip it with both hands.
    double-kettlebell-deadlift:
      name: Double Kettlebell Deadlift
      equipment: kettlebell
      setup: Set a kettlebell outside each foot and hinge to grip them.
    smith-machine-deadlift:
      name: Smith Machine Deadlift
      equipment: smith_machine
      setup: Set the bar at its lowest stop, stand close and grip it just outside your legs.
    cable-deadlift:
      name: Cable Deadlift
      equipment: cable
      setup: Stand between two low pulleys and bend your hips and knees to take the handles.
    band-deadlift:
      name: Band Deadlift
      equipment: band
      setup: Stand on the middle of a band and hinge to grip it beside your shins.
    machine-deadlift:
      name: Machine Deadlift
      aliases: [Lever Deadlift]
      equipment: machine
      setup: Stand between the lever arms and bend your hips and knees to grip the handles.
    landmine-deadlift:
      name: Landmine Deadlift
      equipment: landmine
      setup: Face the landmine and hinge to cup the end of the bar between your feet.
    deficit-deadlift:
      name: Deficit Deadlift
      setup: Stand on a low platform and grip the bar on the floor just outside your legs.
    snatch-grip-deadlift:
      name: Snatch-Grip Deadlift
      aliases: [Wide-Grip Deadlift, Snatch Deadlift]
      secondary: [quads, traps, lats, forearms, upper_back]
      setup: Take a very wide grip on the bar and set your hips low.
    barbell-deadlift-with-chains:
      name: Barbell Deadlift with Chains
      aliases: [Chain Deadlift]
      setup: Drape a chain over each end of the bar and grip it just outside your legs.
    band-resisted-barbell-deadlift:
      name: Band-Resisted Barbell Deadlift
      setup: Anchor a band to the floor across the bar and grip the bar just outside your legs.
    jefferson-deadlift:
      name: Jefferson Deadlift
      aliases: [Straddle Deadlift, Jefferson Squat]
      primary: [glutes, quads]
      secondary: [hamstrings, adductors, lower_back, obliques, forearms]
      setup: Straddle the bar and grip it with one hand in front of you and one behind.
