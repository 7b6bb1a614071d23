- primary: [quads, calves]
  secondary: [hamstrings, glutes, hip_flexors]
  logging: distance
  equipment: body_weight
  steps:
    - Run with quick, light steps that land under your hips.
    - Swing your bent arms and keep your shoulders loose.
  exercises:
    running:
      name: Running
      aliases: [Run, Jogging, Outdoor Run]
      setup: Stand tall, look ahead and lean slightly forward from the ankles.
    treadmill-running:
      name: Treadmill Running
      aliases: [Treadmill, Treadmill Run]
      equipment: cardio_machine
      setup: Start the belt at a walk, then raise it to your running speed.
