- primary: [front_delts]
  secondary: [triceps, side_delts, traps, quads, glutes]
  logging: weight_reps
  equipment: barbell
  steps:
    - Dip a little at the knees with your torso upright.
    - Drive up with your legs and press the weight overhead.
    - Lower it back to shoulder height.
  exercises:
    push-press:
      name: Push Press
      setup: Stand with the bar on the front of your shoulders and your feet hip-width apart.
    dumbbell-push-press:
      name: Dumbbell Push Press
      setup: Stand with a dumbbell at each shoulder and your feet hip-width apart.
      equipment: dumbbell
    single-arm-dumbbell-push-press:
      name: Single-Arm Dumbbell Push Press
      setup: Stand with one dumbbell at your shoulder and your feet hip-width apart.
      secondary: [triceps, side_delts, traps, quads, glutes, obliques]
      equipment: dumbbell
    kettlebell-push-press:
      name: Kettlebell Push Press
      aliases: [Single-Arm Kettlebell Push Press]
      setup: Stand with one kettlebell racked at your shoulder.
      secondary: [triceps, side_delts, traps, quads, glutes, obliques]
      equipment: kettlebell
    double-kettlebell-push-press:
      name: Double Kettlebell Push Press
      setup: Stand with a kettlebell racked at each shoulder.
      equipment: kettlebell
    behind-the-neck-push-press:
      name: Behind-the-Neck Push Press
      setup: Stand with the bar across your upper back, hands a little outside your shoulders.
      primary: [front_delts, side_delts]
      secondary: [triceps, traps, quads, glutes]
    landmine-push-press:
      name: Landmine Push Press
      setup: Stand facing the landmine with the bar's end in one hand at your shoulder.
      secondary: [triceps, chest, serratus, quads, glutes]
      equipment: landmine
      steps:
        - Dip at the knees, then drive up and press the bar up and forward.
        - Lower it back to your shoulder.
