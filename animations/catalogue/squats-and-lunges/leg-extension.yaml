- primary: [quads]
  secondary: []
  logging: weight_reps
  equipment: machine
  steps:
    - Straighten your knees fully, keeping your thighs on the seat.
    - Lower your feet under control.
  exercises:
    machine-leg-extension:
      name: Machine Leg Extension
      aliases: [Leg Extension, Quad Extension]
      setup: Sit with your knees in line with the pivot and the pad just above your ankles.
