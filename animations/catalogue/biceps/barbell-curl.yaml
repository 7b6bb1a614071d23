- primary: [biceps]
  secondary: [forearms]
  logging: weight_reps
  equipment: barbell
  steps:
    - Curl the bar to your shoulders, keeping your elbows at your sides.
    - Lower it until your arms are straight.
  exercises:
    barbell-curl:
      name: Barbell Curl
      aliases: [Barbell Bicep Curl, Standing Barbell Curl]
      setup: Stand with the bar at your thighs in a shoulder-width underhand grip.
    ez-bar-curl:
      name: EZ-Bar Curl
      aliases: [EZ-Bar Biceps Curl]
      setup: Stand holding the bar underhand on its outer bends.
      equipment: ez_bar
    wide-grip-barbell-curl:
      name: Wide-Grip Barbell Curl
      setup: Stand holding the bar underhand with your hands well outside your shoulders.
    close-grip-barbell-curl:
      name: Close-Grip Barbell Curl
      aliases: [Narrow-Grip Barbell Curl]
      setup: Stand holding the bar underhand with your hands a hand's length apart.
    close-grip-ez-bar-curl:
      name: Close-Grip EZ-Bar Curl
      setup: Stand holding the bar underhand on its inner bends.
      equipment: ez_bar
    strict-curl:
      name: Strict Curl
      aliases: [Wall Curl]
      setup: Stand with your upper back and hips against a wall and hold an EZ bar underhand.
      equipment: ez_bar
    seated-barbell-curl:
      name: Seated Barbell Curl
      setup: Sit upright on a bench with the bar on your thighs in an underhand grip.
      steps:
        - Curl the bar to your shoulders, keeping your elbows at your sides.
        - Lower it until it almost touches your thighs.
    barbell-cheat-curl:
      name: Barbell Cheat Curl
      aliases: [Cheat Curl, Power Curl]
      setup: Stand holding the bar underhand and lean forward a little.
      secondary: [forearms, front_delts, lower_back, glutes]
      steps:
        - Start the bar with a small drive of your hips and curl it to your shoulders.
        - Stand still and lower it slowly.
    barbell-21s:
      name: Barbell 21s
      aliases: [21s Bicep Curl, Twenty-Ones]
      setup: Stand with the bar at your thighs in a shoulder-width underhand grip.
      steps:
        - Do seven curls from the bottom to halfway, then seven from halfway to the top.
        - Finish with seven full curls.
