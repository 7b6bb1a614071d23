- primary: [front_delts]
  secondary: [chest, serratus, biceps, abs, forearms]
  logging: time
  equipment: body_weight
  steps:
    - Lean forward on straight arms until your feet leave the floor.
    - Hold with your hips level with your shoulders.
  exercises:
    tuck-planche:
      name: Tuck Planche
      setup: Crouch with your hands on the floor and your knees tight to your chest.
    advanced-tuck-planche:
      name: Advanced Tuck Planche
      setup: Crouch with your hands on the floor, your back flat and your knees under your hips.
    straddle-planche:
      name: Straddle Planche
      setup: Start in a push-up position with your legs wide and your fingers turned out.
    full-planche:
      name: Full Planche
      aliases: [Planche]
      setup: Start in a push-up position with your legs together and your fingers turned out.
    planche-lean:
      name: Planche Lean
      setup: Start in a push-up position with your fingers turned out.
      steps:
        - Lean forward on straight arms until your shoulders are well past your hands.
        - Hold there with your upper back rounded and your toes down.
    frog-stand:
      name: Frog Stand
      aliases: [Crow Pose]
      setup: Squat with your hands on the floor and your knees against your bent arms.
      secondary: [triceps, chest, serratus, abs, forearms]
      steps:
        - Tip forward until your feet leave the floor.
        - Balance there by pressing with your fingers.

- primary: [front_delts, chest]
  secondary: [triceps, serratus, biceps, abs]
  logging: body_weight
  bodyWeightShare: 1
  equipment: body_weight
  steps:
    - Bend your elbows to lower your chest, keeping your shoulders ahead of your hands.
    - Push back up to straight arms without losing the lean.
  exercises:
    pseudo-planche-push-up:
      name: Pseudo Planche Push-Up
      setup: Start on your hands and toes with your fingers turned out and your hands near your waist.
      bodyWeightShare: 0.75
    tuck-planche-push-up:
      name: Tuck Planche Push-Up
      setup: Balance on straight arms on parallettes with your knees tucked and your hips high.
    planche-push-up:
      name: Planche Push-Up
      setup: Balance on straight arms with your body level and your feet off the floor.
