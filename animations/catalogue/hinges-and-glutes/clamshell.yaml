- primary: [abductors]
  secondary: [glutes]
  logging: weight_reps
  equipment: body_weight
  steps:
    - Keep your feet together and open your top knee without rolling back.
    - Close it slowly.
  exercises:
    clamshell:
      name: Clamshell
      aliases: [Clam]
      logging: body_weight
      bodyWeightShare: 0.1
      setup: Lie on your side with your knees bent and stacked.
    band-clamshell:
      name: Band Clamshell
      equipment: band
      setup: Lie on your side with your knees bent and a band looped above them.
    side-plank-clamshell:
      name: Side Plank Clamshell
      secondary: [glutes, obliques]
      logging: body_weight
      bodyWeightShare: 0.3
      setup: Prop yourself on one forearm and knee with your hips lifted and your knees bent.

- primary: [abductors, glutes]
  secondary: [abs]
  logging: weight_reps
  equipment: body_weight
  steps:
    - Lift one bent knee out to the side without tilting your back.
    - Lower it slowly.
  exercises:
    fire-hydrant:
      name: Fire Hydrant
      aliases: [Quadruped Hip Abduction]
      logging: body_weight
      bodyWeightShare: 0.15
      setup: Start on all fours with your knees under your hips.
    band-fire-hydrant:
      name: Band Fire Hydrant
      equipment: band
      setup: Start on all fours with a band looped above your knees.
