- primary: [quads, glutes]
  secondary: [hamstrings, abductors, calves]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Push through the foot on the box until you stand tall on top.
    - Lower yourself slowly with the same leg.
  exercises:
    dumbbell-step-up:
      name: Dumbbell Step-Up
      setup: Hold dumbbells at your sides and put one foot on a knee-high box.
    bodyweight-step-up:
      name: Bodyweight Step-Up
      aliases: [Step-Up, Box Step-Up]
      logging: body_weight
      bodyWeightShare: 0.85
      equipment: body_weight
      setup: Face a knee-high box and put one whole foot on it.
    barbell-step-up:
      name: Barbell Step-Up
      equipment: barbell
      setup: Rest the bar on your upper back and put one foot on a box.
    kettlebell-goblet-step-up:
      name: Kettlebell Goblet Step-Up
      aliases: [Kettlebell Step-Up]
      equipment: kettlebell
      setup: Hold a kettlebell at your chest and put one foot on a box.
    bodyweight-lateral-step-up:
      name: Bodyweight Lateral Step-Up
      aliases: [Lateral Step-Up, Side Step-Up]
      secondary: [hamstrings, abductors, calves, adductors]
      logging: body_weight
      bodyWeightShare: 0.85
      equipment: body_weight
      setup: Stand side-on to a box and put your nearer foot on it.
    dumbbell-lateral-step-up:
      name: Dumbbell Lateral Step-Up
      secondary: [hamstrings, abductors, calves, adductors]
      setup: Hold dumbbells, stand side-on to a box and put your nearer foot on it.
    crossover-step-up:
      name: Crossover Step-Up
      logging: body_weight
      bodyWeightShare: 0.85
      equipment: body_weight
      setup: Stand side-on to a box and cross your farther foot in front to place it on top.
    cable-step-up:
      name: Cable Step-Up
      primary: [glutes, quads]
      equipment: cable
      setup: Face a low pulley, hold its handle and lean forward with one foot on a box.
    step-up-with-knee-drive:
      name: Step-Up with Knee Drive
      aliases: [Step-Up with Knee Raise]
      secondary: [hamstrings, abductors, calves, hip_flexors]
      logging: body_weight
      bodyWeightShare: 0.85
      equipment: body_weight
      setup: Face a box and put one whole foot on it.
      steps:
        - Stand up on that leg and drive your other knee to hip height.
        - Lower the free foot back to the floor.

- primary: [quads]
  secondary: [glutes, abductors]
  logging: body_weight
  bodyWeightShare: 0.85
  equipment: body_weight
  steps:
    - Bend your standing knee until your free heel brushes the floor.
    - Straighten the knee without pushing off the floor.
  exercises:
    forward-step-down:
      name: Forward Step-Down
      aliases: [Step-Down]
      setup: Stand on a low box with one foot held out past the front edge.
    lateral-step-down:
      name: Lateral Step-Down
      setup: Stand on a box with one foot hanging off the side.
    poliquin-step-up:
      name: Poliquin Step-Up
      setup: Stand on one leg on a low step, heel raised on a wedge, with the other foot just ahead.
