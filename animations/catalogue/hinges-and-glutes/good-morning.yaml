- primary: [hamstrings, lower_back]
  secondary: [glutes, adductors]
  logging: weight_reps
  equipment: barbell
  steps:
    - With soft knees and a flat back, hinge until your torso is almost level with the floor.
    - Drive your hips forward to stand tall.
  exercises:
    barbell-good-morning:
      name: Barbell Good Morning
      aliases: [Good Morning]
      setup: Stand hip-width with the bar on your upper back.
    safety-bar-good-morning:
      name: Safety Bar Good Morning
      aliases: [SSB Good Morning]
      secondary: [glutes, adductors, upper_back]
      setup: Set the padded yoke on your shoulders and hold its handles.
    smith-machine-good-morning:
      name: Smith Machine Good Morning
      equipment: smith_machine
      setup: Stand under the bar, rest it on your upper back and unhook it.
    dumbbell-good-morning:
      name: Dumbbell Good Morning
      equipment: dumbbell
      setup: Stand hip-width and hold one end of a dumbbell at your chest.
    band-good-morning:
      name: Band Good Morning
      equipment: band
      setup: Stand on a band and loop its other end over your upper back.
    bodyweight-good-morning:
      name: Bodyweight Good Morning
      logging: body_weight
      bodyWeightShare: 0.5
      equipment: body_weight
      setup: Stand hip-width with your hands behind your head.
    zercher-good-morning:
      name: Zercher Good Morning
      secondary: [glutes, adductors, upper_back, biceps]
      setup: Cradle the bar in the crooks of your elbows.
    seated-barbell-good-morning:
      name: Seated Barbell Good Morning
      aliases: [Seated Good Morning]
      primary: [lower_back]
      secondary: [glutes, adductors, hamstrings]
      setup: Sit astride a bench with your feet wide and the bar on your upper back.
      steps:
        - Lean forward from the hips as far as your back stays flat.
        - Press your feet down and sit up tall.

- primary: [glutes, hamstrings]
  secondary: [lower_back, adductors]
  logging: weight_reps
  equipment: cable
  steps:
    - Push your hips back and let your hands pass between your legs.
    - Drive your hips forward to stand, keeping your arms straight.
  exercises:
    cable-pull-through:
      name: Cable Pull-Through
      aliases: [Pull-Through]
      setup: Face away from a low pulley and hold the rope between your legs.
    band-pull-through:
      name: Band Pull-Through
      equipment: band
      setup: Face away from a low anchor and hold the band between your legs.
