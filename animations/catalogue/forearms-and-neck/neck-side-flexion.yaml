- primary: [neck]
  secondary: [traps]
  logging: weight_reps
  equipment: plate
  steps:
    - Tilt your head against the load, bringing your ear toward your shoulder.
    - Return slowly without turning your face.
  exercises:
    plate-lateral-neck-flexion:
      name: Plate Lateral Neck Flexion
      aliases: [Side-Lying Neck Raise]
      setup: Lie on your side with your head off a bench and hold a padded plate above your ear.
    machine-lateral-neck-flexion:
      name: Machine Lateral Neck Flexion
      setup: Sit side-on in a neck machine with the side of your head against the pad.
      equipment: machine
