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
    barbell-front-box-squat:
      name: Barbell Front Box Squat
      secondary: [adductors, upper_back, abs]
      setup: Stand just in front of a box with the bar on the front of your shoulders.
    safety-bar-box-squat:
      name: Safety Bar Box Squat
      secondary: [hamstrings, adductors, lower_back, upper_back]
      setup: Stand just in front of a box with the yoke on your shoulders and hold its handles.
    dumbbell-goblet-box-squat:
      name: Dumbbell Goblet Box Squat
      aliases: [Dumbbell Box Squat]
      secondary: [adductors, abs]
      equipment: dumbbell
      setup: Stand just in front of a box and hold a dumbbell at your chest.
    bodyweight-box-squat:
      name: Bodyweight Box Squat
      aliases: [Chair Squat, Sit-to-Stand]
      secondary: [adductors]
      logging: body_weight
      bodyWeightShare: 0.75
      equipment: body_weight
      setup: Stand just in front of a box with your arms reaching forward.
