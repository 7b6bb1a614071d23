- primary: [hip_flexors]
  secondary: [abs, quads]
  logging: weight_reps
  equipment: cable
  steps:
    - Lift that knee above hip height without leaning back.
    - Lower it slowly.
  exercises:
    cable-hip-flexion:
      name: Cable Hip Flexion
      aliases: [Standing Cable Knee Drive]
      setup: Stand facing away from a low pulley with its cuff on one ankle.
    machine-hip-flexion:
      name: Machine Hip Flexion
      aliases: [Multi-Hip Flexion]
      equipment: machine
      setup: Stand holding the rail with the roller on the front of one thigh.
    kettlebell-hip-flexor-raise:
      name: Kettlebell Hip Flexor Raise
      equipment: kettlebell
      setup: Stand tall and hook one foot through a kettlebell's handle.
    band-psoas-march:
      name: Band Psoas March
      aliases: [Psoas March]
      equipment: band
      setup: Lie on your back with your knees over your hips and a band looped around your feet.
      steps:
        - Straighten one leg while the other knee stays put.
        - Draw it back and change legs.
