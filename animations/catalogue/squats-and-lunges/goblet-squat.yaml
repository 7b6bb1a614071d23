- primary: [quads, glutes]
  secondary: [adductors, abs]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Sit down between your heels with your chest tall.
    - Push through your feet to stand up.
  exercises:
    dumbbell-goblet-squat:
      name: Dumbbell Goblet Squat
      aliases: [Goblet Squat]
      setup: Cup one end of a dumbbell at your chest and stand shoulder-width.
    kettlebell-goblet-squat:
      name: Kettlebell Goblet Squat
      aliases: [Kettlebell Squat]
      equipment: kettlebell
      setup: Hold a kettlebell by the horns at your chest and stand shoulder-width.
    heel-elevated-goblet-squat:
      name: Heel-Elevated Goblet Squat
      aliases: [Cyclist Squat, Slant Board Squat]
      primary: [quads]
      secondary: [glutes, abs]
      setup: Hold a dumbbell at your chest and stand narrow with your heels on a wedge.
    cable-goblet-squat:
      name: Cable Goblet Squat
      aliases: [Cable Squat]
      equipment: cable
      setup: Face a low pulley and hold its handle at your chest with both hands.
    landmine-squat:
      name: Landmine Squat
      aliases: [Landmine Goblet Squat]
      equipment: landmine
      setup: Face the landmine and cup the end of the bar at your chest.
