- primary: [quads, glutes]
  secondary: [calves, hamstrings]
  logging: body_weight
  bodyWeightShare: 0.9
  equipment: body_weight
  steps:
    - Swing your arms and jump onto the box, landing softly.
    - Stand tall, then step down.
  exercises:
    box-jump:
      name: Box Jump
      setup: Stand a short step from a sturdy box, facing it.
    seated-box-jump:
      name: Seated Box Jump
      setup: Sit on a bench facing a box with your feet flat.
    lateral-box-jump:
      name: Lateral Box Jump
      secondary: [calves, hamstrings, abductors]
      setup: Stand side-on to a low box.
    single-leg-box-jump:
      name: Single-Leg Box Jump
      secondary: [calves, hamstrings, abductors]
      setup: Stand on one leg facing a low box.
    box-jump-over:
      name: Box Jump-Over
      setup: Stand a short step from a sturdy box, facing it.
      steps:
        - Jump onto the box and stay low.
        - Step off the far side and turn around.
    depth-jump:
      name: Depth Jump
      aliases: [Drop Jump]
      setup: Stand at the edge of a low box.
      steps:
        - Step off and land on both feet.
        - Rebound at once into a high jump.
    depth-drop:
      name: Depth Drop
      aliases: [Drop Landing]
      setup: Stand at the edge of a low box.
      steps:
        - Step off and land quietly in a half squat.
        - Hold the landing for a moment.
