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

- primary: [adductors]
  secondary: []
  logging: weight_reps
  equipment: cable
  steps:
    - Sweep that leg in and across the front of the other.
    - Let it travel back out slowly.
  exercises:
    cable-hip-adduction:
      name: Cable Hip Adduction
      setup: Stand side-on to a low pulley with its cuff on your nearer ankle.
    band-hip-adduction:
      name: Band Hip Adduction
      equipment: band
      setup: Stand side-on to a low anchor with the band around your nearer ankle.
    standing-machine-hip-adduction:
      name: Standing Machine Hip Adduction
      aliases: [Multi-Hip Adduction]
      equipment: machine
      setup: Hold the rails and rest the inside of one thigh on the raised roller.
    side-lying-hip-adduction:
      name: Side-Lying Hip Adduction
      aliases: [Inner Thigh Lift]
      logging: body_weight
      bodyWeightShare: 0.15
      equipment: body_weight
      setup: Lie on your side with your top foot planted in front of your straight bottom leg.
      steps:
        - Lift your bottom leg as high as you can.
        - Lower it slowly.
    adductor-ball-squeeze:
      name: Adductor Ball Squeeze
      aliases: [Groin Squeeze]
      logging: time
      equipment: medicine_ball
      setup: Lie on your back with your knees bent and a ball between them.
      steps:
        - Squeeze the ball hard with your knees.
        - Hold the pressure and keep breathing.
