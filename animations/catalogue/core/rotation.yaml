- primary: [obliques]
  secondary: [abs]
  logging: weight_reps
  equipment: machine
  steps:
    - Turn from the waist as far as you comfortably can.
    - Return slowly to the start.
  exercises:
    machine-torso-rotation:
      name: Machine Torso Rotation
      aliases: [Torso Rotation, Rotary Torso]
      setup: Sit with your legs locked in and hold your chest against the pads.

- primary: [obliques]
  secondary: [abs]
  logging: weight_reps
  equipment: cable
  steps:
    - With your arms long, turn your torso away from the anchor.
    - Turn back slowly, keeping your hands at chest height.
  exercises:
    cable-twist:
      name: Cable Twist
      aliases: [Horizontal Cable Woodchop, Standing Cable Rotation]
      setup: Stand side-on to a chest-high pulley and hold the handle in both hands.
