- primary: [abs]
  secondary: [obliques]
  logging: body_weight
  bodyWeightShare: 0.3
  equipment: body_weight
  steps:
    - Curl your ribs toward your hips until your shoulder blades lift.
    - Lower your shoulders slowly.
  exercises:
    crunch:
      name: Crunch
      aliases: [Ab Crunch, Weighted Crunch]
      setup: Lie on your back with your knees bent, feet flat and hands beside your head.
    decline-crunch:
      name: Decline Crunch
      aliases: [Weighted Decline Crunch]
      setup: Lie on a decline bench with your feet hooked and your hands beside your head.
