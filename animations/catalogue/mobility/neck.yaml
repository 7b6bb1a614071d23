- primary: [neck]
  secondary: [traps]
  logging: time
  equipment: body_weight
  steps:
    - Hold a mild stretch and breathe slowly.
    - Ease off and change sides.
  exercises:
    upper-trap-stretch:
      name: Upper Trap Stretch
      aliases: [Side Neck Stretch]
      primary: [traps, neck]
      secondary: []
      setup: Tip one ear toward that shoulder and rest that side's hand on your head.
    levator-scapulae-stretch:
      name: Levator Scapulae Stretch
      setup: Turn your nose toward one armpit and draw your head gently down with that side's hand.
    neck-rotation-stretch:
      name: Neck Rotation Stretch
      aliases: [Neck Turn]
      setup: Stand tall and turn your head to look over one shoulder.
    neck-circles:
      name: Neck Circles
      aliases: [Neck Rolls, Neck CARs]
      setup: Stand tall and lower your chin toward your chest.
      steps:
        - Roll your head slowly around a comfortable circle.
        - Go both ways.

- primary: [neck]
  secondary: []
  logging: time
  equipment: body_weight
  steps:
    - Glide your head straight back to make a double chin.
    - Hold for a moment, then release.
  exercises:
    chin-tuck:
      name: Chin Tuck
      aliases: [Neck Retraction]
      setup: Stand tall and look straight ahead.
