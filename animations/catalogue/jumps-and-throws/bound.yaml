- primary: [glutes, quads]
  secondary: [hamstrings, calves]
  logging: body_weight
  bodyWeightShare: 0.9
  equipment: body_weight
  steps:
    - Swing your arms and jump as far forward as you can.
    - Land softly on both feet.
  exercises:
    broad-jump:
      name: Broad Jump
      aliases: [Standing Long Jump]
      setup: Stand hip-width with clear floor ahead.
    single-leg-broad-jump:
      name: Single-Leg Broad Jump
      secondary: [hamstrings, calves, abductors]
      setup: Stand on one leg with clear floor ahead.
      steps:
        - Swing your arms and jump as far forward as you can.
        - Land softly and find your balance.
    frog-jump:
      name: Frog Jump
      secondary: [hamstrings, calves, adductors]
      setup: Squat deep with your feet wide and your hands near the floor.
      steps:
        - Jump up and forward.
        - Land straight back in the deep squat.
    skater-jump:
      name: Skater Jump
      aliases: [Lateral Bound, Speed Skater]
      secondary: [hamstrings, calves, abductors]
      setup: Stand on one bent leg with your chest forward.
      steps:
        - Leap sideways onto your other foot.
        - Let your free leg sweep behind you, then leap back.
    bounding:
      name: Bounding
      aliases: [Alternate-Leg Bound]
      logging: distance
      bodyWeightShare: 0
      setup: Start from an easy jog.
      steps:
        - Leap from one foot to the other in long, high strides.
        - Drive your front knee up on each one.
    hurdle-jump:
      name: Hurdle Jump
      aliases: [Hurdle Hop]
      secondary: [hamstrings, calves, hip_flexors]
      setup: Stand facing a low hurdle.
      steps:
        - Jump over it with both feet, lifting your knees.
        - Land lightly, ready to jump again.
    lateral-hop:
      name: Lateral Hop
      aliases: [Line Hop, Ski Hop]
      primary: [calves]
      secondary: [quads, abductors]
      setup: Stand beside a line with your feet together.
      steps:
        - Hop quickly from side to side over it on the balls of your feet.
