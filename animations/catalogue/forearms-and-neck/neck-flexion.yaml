- primary: [neck]
  secondary: []
  logging: weight_reps
  equipment: plate
  steps:
    - Curl your chin toward your chest, moving only your head and neck.
    - Return slowly until your head is in line with your back.
  exercises:
    plate-neck-curl:
      name: Plate Neck Curl
      aliases: [Weighted Lying Neck Curl, Plate Neck Flexion]
      setup: Lie face up with your head off a bench and hold a padded plate on your forehead.
    lying-neck-curl:
      name: Lying Neck Curl
      aliases: [Neck Curl, Neck Flexion]
      setup: Lie face up with your head off the end of a bench and your hands on your belly.
      logging: body_weight
      bodyWeightShare: 0.07
      equipment: body_weight
    machine-neck-flexion:
      name: Machine Neck Flexion
      setup: Sit in a neck machine with your forehead against the pad and hold the handles.
      equipment: machine
    band-neck-flexion:
      name: Band Neck Flexion
      setup: Face away from a band anchored at head height and loop it around your forehead.
      equipment: band
