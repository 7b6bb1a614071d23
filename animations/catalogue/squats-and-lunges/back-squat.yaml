- primary: [quads, glutes]
  secondary: [adductors, lower_back]
  logging: weight_reps
  equipment: barbell
  steps:
    - Brace, then bend your hips and knees until your thighs are at least level with the floor.
    - Push through your whole foot to stand up.
  exercises:
    barbell-squat:
      name: Barbell Squat
      aliases: [Back Squat, High-Bar Squat]
      setup: Rest the bar on your upper back and stand with your feet shoulder-width apart.
    smith-machine-squat:
      name: Smith Machine Squat
      secondary: [adductors]
      equipment: smith_machine
      setup: Rest the bar on your upper back, set your feet slightly ahead of it and unhook it.
    low-bar-squat:
      name: Low-Bar Squat
      aliases: [Low-Bar Back Squat, Powerlifting Squat]
      secondary: [adductors, lower_back, hamstrings]
      setup: Rest the bar across your rear delts, stand just wider than your shoulders and lean forward a little.
    wide-stance-barbell-squat:
      name: Wide-Stance Barbell Squat
      aliases: [Barbell Sumo Squat]
      primary: [quads, glutes, adductors]
      secondary: [lower_back]
      setup: Rest the bar on your upper back and stand wide with your toes turned out.
    narrow-stance-barbell-squat:
      name: Narrow-Stance Barbell Squat
      aliases: [Close-Stance Squat]
      primary: [quads]
      secondary: [glutes, lower_back]
      setup: Rest the bar on your upper back and stand with your feet no wider than your hips.
    heel-elevated-barbell-squat:
      name: Heel-Elevated Barbell Squat
      aliases: [Barbell Cyclist Squat]
      primary: [quads]
      secondary: [glutes, adductors]
      setup: Rest the bar on your upper back and stand with your heels on a wedge.
    safety-bar-squat:
      name: Safety Bar Squat
      aliases: [SSB Squat]
      secondary: [adductors, lower_back, upper_back]
      setup: Set the padded yoke on your shoulders and hold its handles in front of you.
    barbell-squat-with-chains:
      name: Barbell Squat with Chains
      aliases: [Chain Squat]
      setup: Hang a chain from each end of the bar and rest the bar on your upper back.
    band-resisted-barbell-squat:
      name: Band-Resisted Barbell Squat
      setup: Run a band from the floor to each end of the bar and rest the bar on your upper back.

- primary: [quads, glutes]
  secondary: [adductors, lower_back]
  logging: weight_reps
  equipment: barbell
  steps:
    - Squat until the bar settles on the pins.
    - Stay braced and stand up.
  exercises:
    barbell-pin-squat:
      name: Barbell Pin Squat
      aliases: [Pin Squat]
      setup: Set the rack's pins at your bottom position and stand with the bar on your upper back.
    anderson-squat:
      name: Anderson Squat
      aliases: [Bottom-Up Squat]
      setup: Rest the bar on low pins and squat under it so that it sits on your upper back.
      steps:
        - Brace and stand up from a dead stop.
        - Lower the bar back onto the pins.
    barbell-half-squat:
      name: Barbell Half Squat
      aliases: [Half Squat]
      primary: [quads]
      secondary: [glutes, lower_back]
      setup: Stand shoulder-width with the bar on your upper back.
      steps:
        - Squat until your knees are bent to about a right angle.
        - Drive back up to standing.
    barbell-quarter-squat:
      name: Barbell Quarter Squat
      aliases: [Quarter Squat]
      primary: [quads]
      secondary: [glutes, lower_back]
      setup: Stand shoulder-width with the bar on your upper back.
      steps:
        - Dip about a quarter of the way into a squat.
        - Drive back up to standing.
    hatfield-squat:
      name: Hatfield Squat
      aliases: [Hand-Supported Safety Bar Squat]
      setup: Balance a safety bar on your shoulders and hold handles on the rack in front of you.
      steps:
        - Squat deep with your torso upright.
        - Stand up, using your hands only as much as you need.
