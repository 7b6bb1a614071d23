- primary: [chest]
  secondary: [front_delts]
  logging: weight_reps
  equipment: cable
  steps:
    - With your elbows slightly bent, bring your hands together in front of your chest.
    - Open your arms until you feel your chest stretch.
  exercises:
    cable-crossover:
      name: Cable Crossover
      aliases: [Cable Fly Crossover, High-to-Low Cable Fly, High Cable Fly]
      setup: Take a handle from each high pulley, step forward and lean in slightly.
      steps:
        - Sweep your hands down and in until they meet in front of your waist.
        - Let your arms open back up to shoulder height.

- primary: [chest]
  secondary: [front_delts]
  logging: weight_reps
  equipment: band
  steps:
    - With your elbows slightly bent, bring your hands together in front of your chest.
    - Open your arms until you feel your chest stretch.
  exercises:
    band-chest-fly:
      name: Band Chest Fly
      aliases: [Band Fly]
      setup: Anchor a band behind you at chest height and hold its ends out to your sides.
