- primary: [adductors]
  secondary: []
  logging: weight_reps
  equipment: machine
  steps:
    - Squeeze your legs together until the pads meet.
    - Let them open slowly to a comfortable stretch.
  exercises:
    machine-hip-adduction:
      name: Machine Hip Adduction
      aliases: [Hip Adductor, Seated Hip Adduction, Inner Thigh Machine]
      setup: Sit with your legs apart and the pads against the inside of your knees.
