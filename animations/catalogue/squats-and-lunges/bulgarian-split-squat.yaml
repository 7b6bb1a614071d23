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
    barbell-bulgarian-split-squat:
      name: Barbell Bulgarian Split Squat
      equipment: barbell
      setup: Hold the bar on your upper back and rest one foot on a bench behind you.
    bodyweight-bulgarian-split-squat:
      name: Bodyweight Bulgarian Split Squat
      logging: body_weight
      bodyWeightShare: 0.8
      equipment: body_weight
      setup: Put your hands on your hips and rest one foot on a bench behind you.
    smith-machine-bulgarian-split-squat:
      name: Smith Machine Bulgarian Split Squat
      equipment: smith_machine
      setup: Stand with the bar on your upper back and one foot on a bench behind the machine.
    kettlebell-bulgarian-split-squat:
      name: Kettlebell Bulgarian Split Squat
      equipment: kettlebell
      setup: Hold kettlebells at your sides and rest one foot on a bench behind you.
    goblet-bulgarian-split-squat:
      name: Goblet Bulgarian Split Squat
      setup: Hold one dumbbell at your chest and rest one foot on a bench behind you.
    front-rack-bulgarian-split-squat:
      name: Front Rack Bulgarian Split Squat
      secondary: [adductors, hamstrings, abs]
      equipment: barbell
      setup: Hold the bar on the front of your shoulders and rest one foot on a bench behind you.
    deficit-bulgarian-split-squat:
      name: Deficit Bulgarian Split Squat
      setup: Hold dumbbells with your front foot on a low step and your back foot on a bench.
    hand-supported-bulgarian-split-squat:
      name: Hand-Supported Bulgarian Split Squat
      setup: Hold a post in one hand and a dumbbell in the other, with one foot on a bench behind you.
    suspension-lunge:
      name: Suspension Lunge
      aliases: [TRX Lunge, Suspension Bulgarian Split Squat]
      logging: body_weight
      bodyWeightShare: 0.8
      equipment: suspension
      setup: Face away from the anchor with one foot in the cradles behind you.
