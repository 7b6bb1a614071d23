- primary: [quads, glutes]
  secondary: [adductors, lower_back]
  logging: weight_reps
  equipment: barbell
  steps:
    - Brace, then bend your hips and knees until your thighs are at least level with the floor.
    - Push through your whole foot to stand up.
  exercises:
    barbell-squat:
      name: Barbell Squat
      aliases: [Back Squat, High-Bar Squat]
      setup: Rest the bar on your upper back and stand with your feet shoulder-width apart.
    smith-machine-squat:
      name: Smith Machine Squat
      secondary: [adductors]
      equipment: smith_machine
      setup: Rest the bar on your upper back, set your feet slightly ahead of it and unhook it.
