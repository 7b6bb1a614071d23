- primary: [quads, glutes, adductors]
  secondary: [abductors, hamstrings]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Step wide to one side and sit back over that foot with your other leg straight.
    - Push off the bent leg to return to standing.
  exercises:
    bodyweight-lateral-lunge:
      name: Bodyweight Lateral Lunge
      aliases: [Lateral Lunge, Side Lunge]
      logging: body_weight
      bodyWeightShare: 0.8
      equipment: body_weight
      setup: Stand tall with your hands together at your chest.
    dumbbell-lateral-lunge:
      name: Dumbbell Lateral Lunge
      aliases: [Dumbbell Side Lunge]
      setup: Stand tall and let a dumbbell hang from each hand.
    barbell-lateral-lunge:
      name: Barbell Lateral Lunge
      aliases: [Barbell Side Lunge]
      equipment: barbell
      setup: Stand tall with the bar on your upper back.
    kettlebell-lateral-lunge:
      name: Kettlebell Lateral Lunge
      aliases: [Goblet Side Lunge]
      equipment: kettlebell
      setup: Hold a kettlebell by the horns at your chest.
    landmine-lateral-lunge:
      name: Landmine Lateral Lunge
      equipment: landmine
      setup: Face the landmine and let the end of the bar hang from your hands.
    slider-lateral-lunge:
      name: Slider Lateral Lunge
      logging: body_weight
      bodyWeightShare: 0.8
      equipment: other
      setup: Stand with one foot on a slider.
      steps:
        - Slide that leg out straight to the side as you sit back on the other.
        - Stand up and draw the foot back in.

- primary: [quads, glutes, adductors]
  secondary: [abductors, hamstrings]
  logging: weight_reps
  equipment: body_weight
  steps:
    - Squat deep over one foot as the other leg straightens and its toes lift.
    - Push back to the middle and go to the other side.
  exercises:
    cossack-squat:
      name: Cossack Squat
      logging: body_weight
      bodyWeightShare: 0.8
      setup: Stand very wide with your arms reaching forward.
    kettlebell-cossack-squat:
      name: Kettlebell Cossack Squat
      aliases: [Goblet Cossack Squat]
      equipment: kettlebell
      setup: Stand very wide and hold a kettlebell at your chest.
    lateral-squat:
      name: Lateral Squat
      aliases: [Side Split Squat]
      logging: body_weight
      bodyWeightShare: 0.8
      setup: Stand wide with your toes forward and your hands at your chest.
      steps:
        - Sit back over one foot, keeping both feet flat and the other leg straight.
        - Push back to the middle and go to the other side.

- primary: [glutes, quads]
  secondary: [abductors, adductors]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Step one foot back and across behind the other, then bend both knees.
    - Push through your front foot to return to standing.
  exercises:
    bodyweight-curtsy-lunge:
      name: Bodyweight Curtsy Lunge
      aliases: [Curtsy Lunge, Crossover Lunge]
      logging: body_weight
      bodyWeightShare: 0.8
      equipment: body_weight
      setup: Stand tall with your hands together at your chest.
    dumbbell-curtsy-lunge:
      name: Dumbbell Curtsy Lunge
      setup: Stand tall with dumbbells at your sides.
    barbell-curtsy-lunge:
      name: Barbell Curtsy Lunge
      equipment: barbell
      setup: Stand tall with the bar on your upper back.
