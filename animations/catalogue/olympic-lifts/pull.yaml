- primary: [glutes, hamstrings, traps]
  secondary: [quads, lower_back, calves, forearms]
  logging: weight_reps
  equipment: barbell
  steps:
    - Drive up hard with your legs and hips, then shrug with straight arms.
    - Lower the bar to where it started.
  exercises:
    clean-pull:
      name: Clean Pull
      setup: Crouch with a flat back and grip the bar on the floor just outside your legs.
    snatch-pull:
      name: Snatch Pull
      setup: Crouch with a flat back and take a very wide grip on the bar on the floor.
    hang-clean-pull:
      name: Hang Clean Pull
      setup: Hold the bar just outside your thighs and hinge until it is just above your knees.
    hang-snatch-pull:
      name: Hang Snatch Pull
      setup: Hold the bar with a very wide grip and hinge until it is just above your knees.
    mid-thigh-pull:
      name: Mid-Thigh Pull
      aliases: [Mid-Thigh Clean Pull]
      setup: Rest the bar on blocks at mid-thigh and grip it with bent knees and an upright torso.
    barbell-jump-shrug:
      name: Barbell Jump Shrug
      aliases: [Jump Shrug]
      setup: Hold the bar at your thighs and hinge until it is just above your knees.
      steps:
        - Jump straight up and shrug with straight arms.
        - Land softly with bent knees.

- primary: [traps, glutes]
  secondary: [hamstrings, quads, side_delts, upper_back, biceps]
  logging: weight_reps
  equipment: barbell
  steps:
    - Drive up hard with your legs and hips.
    - Lead with your elbows to bring the weight to chest height.
    - Lower it to where it started.
  exercises:
    clean-high-pull:
      name: Clean High Pull
      aliases: [Barbell High Pull]
      setup: Crouch with a flat back and grip the bar on the floor just outside your legs.
    snatch-high-pull:
      name: Snatch High Pull
      aliases: [Snatch-Grip High Pull]
      setup: Crouch with a flat back and take a very wide grip on the bar on the floor.
    hang-high-pull:
      name: Hang High Pull
      setup: Hold the bar just outside your thighs and hinge until it is just above your knees.
    dumbbell-high-pull:
      name: Dumbbell High Pull
      equipment: dumbbell
      setup: Hold two dumbbells in front of your thighs and hinge until they reach your knees.
    sumo-deadlift-high-pull:
      name: Sumo Deadlift High Pull
      aliases: [SDHP]
      secondary: [hamstrings, quads, side_delts, upper_back, biceps, adductors]
      setup: Stand wide and crouch to take a narrow grip on the bar on the floor.
