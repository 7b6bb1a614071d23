- primary: [quads, glutes]
  secondary: [adductors, hamstrings]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Lower your back knee straight down toward the floor.
    - Push through your front foot to rise, leaving your feet in place.
  exercises:
    dumbbell-split-squat:
      name: Dumbbell Split Squat
      aliases: [Dumbbell Static Lunge]
      setup: Stand in a long stride with dumbbells at your sides.
    bodyweight-split-squat:
      name: Bodyweight Split Squat
      aliases: [Split Squat, Static Lunge]
      logging: body_weight
      bodyWeightShare: 0.8
      equipment: body_weight
      setup: Stand in a long stride with your hands on your hips.
    barbell-split-squat:
      name: Barbell Split Squat
      aliases: [Barbell Static Lunge]
      equipment: barbell
      setup: Stand in a long stride with the bar on your upper back.
    smith-machine-split-squat:
      name: Smith Machine Split Squat
      aliases: [Smith Machine Lunge]
      equipment: smith_machine
      setup: Rest the bar on your upper back with one foot ahead of it and one behind.
    goblet-split-squat:
      name: Goblet Split Squat
      setup: Stand in a long stride with one dumbbell at your chest.
    kettlebell-front-rack-split-squat:
      name: Kettlebell Front Rack Split Squat
      aliases: [Kettlebell Split Squat]
      secondary: [adductors, hamstrings, abs]
      equipment: kettlebell
      setup: Stand in a long stride with two kettlebells resting on your forearms at your chest.
    zercher-split-squat:
      name: Zercher Split Squat
      secondary: [adductors, hamstrings, upper_back]
      equipment: barbell
      setup: Stand in a long stride with the bar in the crooks of your elbows.
    landmine-split-squat:
      name: Landmine Split Squat
      equipment: landmine
      setup: Face the landmine in a long stride and cup the end of the bar at your chest.
    cable-split-squat:
      name: Cable Split Squat
      equipment: cable
      setup: Face a low pulley in a long stride, holding the handle opposite your front leg.
    band-split-squat:
      name: Band Split Squat
      equipment: band
      setup: Stand in a long stride with a band under your front foot and its ends at your shoulders.
    front-foot-elevated-split-squat:
      name: Front-Foot-Elevated Split Squat
      aliases: [FFE Split Squat]
      setup: Hold dumbbells at your sides and stand in a long stride with your front foot on a low step.
    atg-split-squat:
      name: ATG Split Squat
      aliases: [Knees-Over-Toes Split Squat]
      secondary: [adductors, hip_flexors, calves]
      logging: body_weight
      bodyWeightShare: 0.8
      equipment: body_weight
      setup: Stand in a very long stride with your torso upright.
      steps:
        - Drive your front knee past your toes until your thigh meets your calf.
        - Push back up, keeping your back knee off the floor.
    split-squat-hold:
      name: Split Squat Hold
      aliases: [Isometric Lunge]
      logging: time
      equipment: body_weight
      setup: Stand in a long stride with your hands on your hips.
      steps:
        - Lower your back knee to just above the floor.
        - Hold with your torso tall.
