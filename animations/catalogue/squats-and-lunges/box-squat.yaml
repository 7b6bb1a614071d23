- primary: [quads, glutes]
  secondary: [hamstrings, adductors, lower_back]
  logging: weight_reps
  equipment: barbell
  steps:
    - Reach your hips back and sit on the box under control.
    - Stay braced and stand up without rocking.
  exercises:
    barbell-box-squat:
      name: Barbell Box Squat
      aliases: [Box Squat]
      setup: Stand just in front of a knee-high box with the bar on your upper back.
