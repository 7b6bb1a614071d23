- primary: [chest, front_delts]
  secondary: [triceps, serratus]
  logging: weight_reps
  equipment: landmine
  steps:
    - Press the bar up and away until your arms are straight.
    - Lower it back to your chest with your elbows in.
  exercises:
    landmine-chest-press:
      name: Landmine Chest Press
      aliases: [Two-Hand Landmine Press, Landmine Squeeze Press]
      setup: Stand facing the landmine with both hands clasped around the bar's end at your chest.
    kneeling-landmine-chest-press:
      name: Kneeling Landmine Chest Press
      aliases: [Tall-Kneeling Landmine Press]
      setup: Kneel on both knees with both hands clasped around the bar's end at your chest.
    sled-chest-press:
      name: Sled Chest Press
      setup: Stand in a split stance with the sled's posts in your hands, close to your chest.
      logging: distance
      equipment: sled
      steps:
        - Press the sled away until your arms are straight.
        - Step up to it and press again.
