- primary: [quads]
  secondary: [glutes, adductors, upper_back, abs]
  logging: weight_reps
  equipment: barbell
  steps:
    - Squat as deep as you can with your chest tall and your elbows up.
    - Stand up without letting the weight tip you forward.
  exercises:
    barbell-front-squat:
      name: Barbell Front Squat
      aliases: [Front Squat]
      setup: Rest the bar on the front of your shoulders with your fingertips under it.
    cross-arm-front-squat:
      name: Cross-Arm Front Squat
      aliases: [Bodybuilder Front Squat]
      setup: Rest the bar on the front of your shoulders and cross your arms over it.
    zombie-squat:
      name: Zombie Squat
      aliases: [Frankenstein Squat]
      setup: Balance the bar on the front of your shoulders with your arms straight ahead.
    dumbbell-front-squat:
      name: Dumbbell Front Squat
      equipment: dumbbell
      setup: Rest one end of a dumbbell on each shoulder with your elbows forward.
    smith-machine-front-squat:
      name: Smith Machine Front Squat
      equipment: smith_machine
      setup: Rest the bar on the front of your shoulders with your feet under it and unhook it.
    band-front-squat:
      name: Band Front Squat
      equipment: band
      setup: Stand on a band and loop its other end across the front of your shoulders.

- primary: [quads, glutes]
  secondary: [adductors, upper_back, abs]
  logging: weight_reps
  equipment: kettlebell
  steps:
    - Sit down between your heels with your chest tall.
    - Stand up, keeping the weight close to you.
  exercises:
    double-kettlebell-front-squat:
      name: Double Kettlebell Front Squat
      aliases: [Kettlebell Front Squat]
      setup: Hold two kettlebells at your chest, resting on your forearms, with your elbows tucked.
    single-arm-kettlebell-front-squat:
      name: Single-Arm Kettlebell Front Squat
      secondary: [adductors, upper_back, abs, obliques]
      setup: Hold one kettlebell at your chest, resting on your forearm, with your elbow tucked.
    zercher-squat:
      name: Zercher Squat
      secondary: [adductors, upper_back, abs, biceps]
      equipment: barbell
      setup: Cradle the bar in the crooks of your elbows and stand shoulder-width.
    sandbag-bear-hug-squat:
      name: Sandbag Bear Hug Squat
      aliases: [Sandbag Squat]
      equipment: other
      setup: Wrap both arms around a sandbag and hug it to your chest.
