- primary: [quads, glutes]
  secondary: [adductors, hamstrings]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Take a long step back and lower that knee almost to the floor.
    - Push through your front foot to return to standing.
  exercises:
    dumbbell-reverse-lunge:
      name: Dumbbell Reverse Lunge
      aliases: [Dumbbell Rear Lunge]
      setup: Stand tall with a dumbbell in each hand at your sides.
    bodyweight-reverse-lunge:
      name: Bodyweight Reverse Lunge
      aliases: [Reverse Lunge, Backward Lunge]
      logging: body_weight
      bodyWeightShare: 0.8
      equipment: body_weight
      setup: Stand tall with your hands on your hips.
    barbell-reverse-lunge:
      name: Barbell Reverse Lunge
      aliases: [Barbell Rear Lunge]
      equipment: barbell
      setup: Stand tall with the bar on your upper back.
    smith-machine-reverse-lunge:
      name: Smith Machine Reverse Lunge
      equipment: smith_machine
      setup: Rest the bar on your upper back with your feet slightly ahead of it.
    kettlebell-reverse-lunge:
      name: Kettlebell Reverse Lunge
      equipment: kettlebell
      setup: Stand tall with a kettlebell in each hand at your sides.
    goblet-reverse-lunge:
      name: Goblet Reverse Lunge
      setup: Stand tall with one dumbbell at your chest.
    barbell-front-rack-reverse-lunge:
      name: Barbell Front Rack Reverse Lunge
      secondary: [adductors, hamstrings, abs, upper_back]
      equipment: barbell
      setup: Hold the bar on the front of your shoulders with your elbows high.
    zercher-reverse-lunge:
      name: Zercher Reverse Lunge
      aliases: [Zercher Lunge]
      secondary: [adductors, hamstrings, abs, upper_back]
      equipment: barbell
      setup: Cradle the bar in the crooks of your elbows.
    landmine-reverse-lunge:
      name: Landmine Reverse Lunge
      aliases: [Landmine Lunge]
      equipment: landmine
      setup: Face the landmine and cup the end of the bar at your chest.
    cable-reverse-lunge:
      name: Cable Reverse Lunge
      aliases: [Cable Lunge]
      equipment: cable
      setup: Face a low pulley and hold the handle with straight arms.
    deficit-reverse-lunge:
      name: Deficit Reverse Lunge
      setup: Stand on a low step with dumbbells at your sides.
    suspension-reverse-lunge:
      name: Suspension Reverse Lunge
      aliases: [TRX Step-Back Lunge]
      logging: body_weight
      bodyWeightShare: 0.7
      equipment: suspension
      setup: Face the anchor and hold the handles with your elbows bent.
    slider-reverse-lunge:
      name: Slider Reverse Lunge
      logging: body_weight
      bodyWeightShare: 0.8
      equipment: other
      setup: Stand with the ball of one foot on a slider.
      steps:
        - Slide that foot back and lower the knee almost to the floor.
        - Push through your front foot to draw it back in.
    reverse-lunge-with-knee-drive:
      name: Reverse Lunge with Knee Drive
      secondary: [adductors, hamstrings, hip_flexors]
      logging: body_weight
      bodyWeightShare: 0.8
      equipment: body_weight
      setup: Stand tall with your arms bent as if running.
      steps:
        - Step back into a lunge.
        - Stand up on your front leg and drive the back knee up to hip height.
