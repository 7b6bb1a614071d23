- primary: [neck]
  secondary: [traps]
  logging: weight_reps
  equipment: plate
  steps:
    - Let your chin move slowly toward your chest.
    - Bring your head back until it is just past the line of your back.
  exercises:
    plate-neck-extension:
      name: Plate Neck Extension
      aliases: [Weighted Lying Neck Extension]
      setup: Lie face down with your head off a bench and hold a padded plate on the back of it.
    lying-neck-extension:
      name: Lying Neck Extension
      aliases: [Neck Extension]
      setup: Lie face down with your head off the end of a bench.
      logging: body_weight
      bodyWeightShare: 0.07
      equipment: body_weight
    neck-harness-extension:
      name: Neck Harness Extension
      aliases: [Head Harness Neck Extension]
      setup: Sit leaning forward with your hands on your knees and a weight hanging from a head harness.
      equipment: other
    machine-neck-extension:
      name: Machine Neck Extension
      setup: Sit in a neck machine with the back of your head against the pad.
      equipment: machine
    band-neck-extension:
      name: Band Neck Extension
      setup: Face a band anchored at head height and loop it around the back of your head.
      equipment: band
    neck-bridge:
      name: Neck Bridge
      aliases: [Wrestler's Bridge]
      setup: Lie on a mat with your knees bent and your hands on the floor beside your head.
      secondary: [traps, glutes, lower_back]
      logging: time
      equipment: body_weight
      steps:
        - Lift your hips and shoulders so your feet, hands and head carry you.
        - Hold still, taking as much weight on your hands as you need.
