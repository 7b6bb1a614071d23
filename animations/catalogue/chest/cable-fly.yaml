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
      aliases: [Cable Fly Crossover, High Cable Fly, High-to-Low Lower Chest Cable Fly]
      setup: Take a handle from each high pulley, step forward and lean in slightly.
      steps:
        - Sweep your hands down and in until they meet in front of your waist.
        - Let your arms open back up to shoulder height.
    standing-cable-fly:
      name: Standing Cable Fly
      aliases: [Cable Fly, Cable Chest Fly, Mid Cable Fly]
      setup: Take a handle from each of two chest-high pulleys and step forward into a split stance.
    low-cable-fly:
      name: Low Cable Fly
      aliases: [Low Cable Crossover, Low Cable Fly Crossover, Low-to-High Upper Chest Cable Fly]
      setup: Take a handle from each low pulley and step forward, palms facing ahead.
      steps:
        - Sweep your hands up and in until they meet at shoulder height.
        - Lower them back out beside your hips.
    seated-cable-fly:
      name: Seated Cable Fly
      aliases: [Seated Cable Chest Fly]
      setup: Sit on an upright bench between two chest-high pulleys with your arms open.
    flat-bench-cable-fly:
      name: Flat Bench Cable Fly
      aliases: [Lying Cable Fly]
      setup: Lie on a flat bench between two low pulleys with your arms open.
    incline-cable-fly:
      name: Incline Cable Fly
      aliases: [Incline Cable Chest Fly]
      setup: Lie on an incline bench between two low pulleys with your arms open.
    decline-cable-fly:
      name: Decline Cable Fly
      aliases: [Decline Cable Chest Fly]
      setup: Lie on a decline bench between two low pulleys with your arms open.
    bent-over-cable-fly:
      name: Bent-Over Cable Fly
      aliases: [Bent-Over Cable Crossover]
      setup: Take a handle from each high pulley and hinge until your chest faces the floor.
    single-arm-cable-fly:
      name: Single-Arm Cable Fly
      aliases: [Single-Arm Cable Crossover]
      setup: Stand side-on to a chest-high pulley with its handle in your near hand.
      secondary: [front_delts, obliques]
      steps:
        - With your elbow slightly bent, sweep your hand past the middle of your chest.
        - Let your arm open again without turning your torso.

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
    low-band-fly:
      name: Low Band Fly
      aliases: [Upward Band Fly]
      setup: Anchor a band low behind you and hold its ends out beside your hips.
      steps:
        - Sweep your hands up and in until they meet at shoulder height.
        - Lower them back out beside your hips.
    band-crossover:
      name: Band Crossover
      aliases: [High Band Fly]
      setup: Anchor a band high on each side of you and hold their ends out at shoulder height.
      steps:
        - Sweep your hands down and in until they cross in front of your waist.
        - Let your arms open back up.
