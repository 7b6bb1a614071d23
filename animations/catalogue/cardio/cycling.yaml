- primary: [quads]
  secondary: [glutes, hamstrings, calves]
  logging: distance
  equipment: cardio_machine
  steps:
    - Pedal in smooth, even circles.
    - Keep your hips still and your shoulders loose.
  exercises:
    stationary-bike:
      name: Stationary Bike
      aliases: [Indoor Cycling, Exercise Bike, Spinning]
      setup: Set the saddle so that your knee is slightly bent at the bottom of the stroke.
    cycling:
      name: Cycling
      aliases: [Outdoor Cycling, Bike Ride]
      equipment: other
      setup: Sit on the saddle and hold the handlebar with soft elbows.
    recumbent-bike:
      name: Recumbent Bike
      setup: Lean on the backrest with your knee slightly bent at the far end of the stroke.
    air-bike:
      name: Air Bike
      aliases: [Assault Bike, Fan Bike]
      secondary: [glutes, hamstrings, chest, lats, front_delts]
      setup: Sit on the saddle and hold both moving handles.
      steps:
        - Pedal while you push and pull the handles.
