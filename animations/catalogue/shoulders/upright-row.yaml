- primary: [side_delts, traps]
  secondary: [front_delts, biceps, forearms]
  logging: weight_reps
  equipment: barbell
  steps:
    - Lead with your elbows and pull up along your body to chest height.
    - Lower until your arms are straight.
  exercises:
    barbell-upright-row:
      name: Barbell Upright Row
      aliases: [Upright Row]
      setup: Stand with the bar at your thighs in a shoulder-width overhand grip.
    cable-upright-row:
      name: Cable Upright Row
      setup: Stand close to a low pulley and hold a straight bar overhand at your thighs.
      equipment: cable
