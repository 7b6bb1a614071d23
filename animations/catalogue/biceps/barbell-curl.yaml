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
