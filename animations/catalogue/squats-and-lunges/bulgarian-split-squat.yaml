- primary: [quads, glutes]
  secondary: [adductors, hamstrings]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Lower your back knee until your front thigh is level with the floor.
    - Push through your front foot to rise.
  exercises:
    dumbbell-bulgarian-split-squat:
      name: Dumbbell Bulgarian Split Squat
      aliases: [Bulgarian Split Squat, Rear-Foot-Elevated Split Squat]
      setup: Hold dumbbells at your sides and rest one foot on a bench behind you.
