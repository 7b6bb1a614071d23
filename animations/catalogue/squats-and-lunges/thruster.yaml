- primary: [quads, glutes, front_delts]
  secondary: [triceps, side_delts, abs]
  logging: weight_reps
  equipment: barbell
  steps:
    - Squat deep with your chest tall.
    - Stand up fast and press in one motion until your elbows lock.
    - Lower your hands to where they started.
  exercises:
    barbell-thruster:
      name: Barbell Thruster
      aliases: [Thruster]
      setup: Hold the bar on the front of your shoulders with your elbows forward.
    dumbbell-thruster:
      name: Dumbbell Thruster
      aliases: [Dumbbell Squat to Press]
      equipment: dumbbell
      setup: Hold a dumbbell at each shoulder with your palms facing in.
    kettlebell-thruster:
      name: Kettlebell Thruster
      aliases: [Double Kettlebell Thruster]
      equipment: kettlebell
      setup: Hold two kettlebells at your chest, resting on your forearms.
    landmine-thruster:
      name: Landmine Thruster
      aliases: [Landmine Squat to Press]
      equipment: landmine
      setup: Face the landmine and cup the end of the bar at your chest.
    band-thruster:
      name: Band Thruster
      aliases: [Band Squat to Press]
      equipment: band
      setup: Stand on a band and hold its ends at your shoulders.
