- primary: [calves]
  secondary: []
  logging: weight_reps
  equipment: machine
  steps:
    - With your legs almost straight, point your feet as far as you can.
    - Let your toes come back slowly until your calves are stretched.
  exercises:
    leg-press-calf-raise:
      name: Leg Press Calf Raise
      aliases: [Calf Press on Leg Press, Calf Press]
      setup: Lie back in an angled leg press with the balls of your feet on the platform's lower edge.
    seated-leg-press-calf-raise:
      name: Seated Leg Press Calf Raise
      aliases: [Calf Press on Seated Leg Press]
      setup: Sit in a horizontal leg press with the balls of your feet on the platform's lower edge.
    machine-calf-extension:
      name: Machine Calf Extension
      aliases: [Calf Extension, Rotary Calf Machine]
      setup: Sit with your legs out in front and the balls of your feet on the pivoting footplate.
    band-calf-press:
      name: Band Calf Press
      aliases: [Band Plantar Flexion]
      equipment: band
      setup: Sit on the floor with your legs out and hold a band looped around the balls of your feet.
