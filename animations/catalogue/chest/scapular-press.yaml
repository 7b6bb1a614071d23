- primary: [serratus]
  secondary: [chest, abs]
  logging: body_weight
  bodyWeightShare: 0.65
  equipment: body_weight
  steps:
    - Keep your elbows still and let your chest sink as your shoulder blades come together.
    - Push the floor away to spread your shoulder blades.
  exercises:
    scapular-push-up:
      name: Scapular Push-Up
      aliases: [Scap Push-Up, Serratus Push-Up]
      setup: Start on your hands and toes with straight arms.
    push-up-plus:
      name: Push-Up Plus
      setup: Start on your hands and toes with your hands under your shoulders.
      primary: [chest, serratus]
      secondary: [triceps, front_delts, abs]
      steps:
        - Lower your chest and push back up.
        - At the top, keep pushing until your upper back rounds.

- primary: [serratus]
  secondary: [chest, front_delts]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - With your elbow straight, reach further by sliding your shoulder blade forward.
    - Let your shoulder settle back.
  exercises:
    dumbbell-serratus-punch:
      name: Dumbbell Serratus Punch
      aliases: [Serratus Punch, Supine Scapular Protraction]
      setup: Lie on your back with one dumbbell held straight over your shoulder.
    band-dynamic-hug:
      name: Band Dynamic Hug
      aliases: [Serratus Hug]
      setup: Run a band behind your upper back and hold its ends with your elbows out and bent.
      equipment: band
      steps:
        - Reach forward and around, as if hugging a barrel, until your shoulder blades spread.
        - Open your arms slowly.
