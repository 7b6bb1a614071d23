- primary: [quads, glutes]
  secondary: [abductors, hip_flexors, abs]
  logging: body_weight
  bodyWeightShare: 0.85
  equipment: body_weight
  steps:
    - Squat as low as you can on the standing leg, keeping the other off the floor.
    - Push through your whole foot to stand.
  exercises:
    pistol-squat:
      name: Pistol Squat
      aliases: [Single-Leg Squat]
      setup: Stand on one leg with your other leg and both arms reaching forward.
    kettlebell-pistol-squat:
      name: Kettlebell Pistol Squat
      logging: weight_reps
      bodyWeightShare: 0
      equipment: kettlebell
      setup: Hold a kettlebell at your chest and lift one leg in front of you.
    suspension-pistol-squat:
      name: Suspension Pistol Squat
      aliases: [TRX Pistol Squat, Assisted Pistol Squat]
      bodyWeightShare: 0.7
      equipment: suspension
      setup: Face the anchor, hold the handles and lift one leg in front of you.
    box-pistol-squat:
      name: Box Pistol Squat
      aliases: [Single-Leg Box Squat]
      setup: Stand in front of a box with one leg lifted ahead of you.
      steps:
        - Sit down on the box under control.
        - Stand up on the same leg without rocking.

- primary: [quads, glutes]
  secondary: [abductors, hamstrings]
  logging: body_weight
  bodyWeightShare: 0.85
  equipment: body_weight
  steps:
    - Lean forward and bend your standing leg until your back knee nears the floor.
    - Stand up without pushing off the back leg.
  exercises:
    skater-squat:
      name: Skater Squat
      aliases: [Airborne Lunge]
      setup: Stand on one leg with the other bent behind you and your arms reaching forward.
    shrimp-squat:
      name: Shrimp Squat
      setup: Stand on one leg and hold your other foot behind you.

- primary: [quads, glutes]
  secondary: [adductors, abductors]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Squat with most of your weight on the front foot.
    - Push through that foot to stand.
  exercises:
    dumbbell-b-stance-squat:
      name: Dumbbell B-Stance Squat
      aliases: [Kickstand Squat]
      setup: Hold a dumbbell at your chest and set one foot half a step back on its toes.
