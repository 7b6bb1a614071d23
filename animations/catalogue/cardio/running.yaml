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
    sprint:
      name: Sprint
      aliases: [Sprinting]
      primary: [glutes, hamstrings, quads]
      secondary: [calves, hip_flexors]
      setup: Lean forward in a staggered stance.
      steps:
        - Drive off hard and build to full speed.
        - Pump your arms and lift your knees, then slow down gradually.
    hill-sprint:
      name: Hill Sprint
      aliases: [Uphill Running]
      primary: [glutes, quads, calves]
      secondary: [hamstrings, hip_flexors]
      setup: Stand at the foot of a slope.
      steps:
        - Run up hard with short, driving steps.
        - Walk back down.
    shuttle-run:
      name: Shuttle Run
      aliases: [Line Sprints]
      secondary: [hamstrings, glutes, hip_flexors, adductors]
      setup: Stand at one of two markers.
      steps:
        - Sprint to the other and bend to touch the floor.
        - Turn and sprint back.
    stair-running:
      name: Stair Running
      aliases: [Stair Climbing]
      primary: [quads, glutes, calves]
      secondary: [hamstrings, hip_flexors]
      setup: Stand at the foot of a flight of stairs.
      steps:
        - Run up on the balls of your feet, pumping your arms.
        - Walk back down.
