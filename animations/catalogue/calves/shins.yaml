- primary: [shins]
  secondary: []
  logging: weight_reps
  equipment: body_weight
  steps:
    - Pull your toes up toward your shins as far as you can.
    - Lower them slowly.
  exercises:
    tibialis-raise:
      name: Tibialis Raise
      aliases: [Wall Tibialis Raise, Tib Raise, Toe Raise]
      logging: body_weight
      bodyWeightShare: 0.2
      setup: Lean your hips on a wall with your legs straight and your heels a step away from it.
    tib-bar-raise:
      name: Tib Bar Raise
      equipment: other
      setup: Sit on a bench with your legs straight and your feet in a tib bar past its end.
    machine-tibialis-raise:
      name: Machine Tibialis Raise
      aliases: [Tibia Dorsiflexion Machine]
      equipment: machine
      setup: Sit with your heels on the pivoting plate and your toes under its pad.
    dumbbell-tibialis-raise:
      name: Dumbbell Tibialis Raise
      equipment: dumbbell
      setup: Sit on a bench with your feet past its end and clamp a dumbbell between them.
    band-ankle-dorsiflexion:
      name: Band Ankle Dorsiflexion
      aliases: [Band Tibialis Raise]
      equipment: band
      setup: Sit on the floor facing a low anchor with the band over the top of one foot.
      steps:
        - Pull your toes toward your shin.
        - Let the foot point again slowly.
    heel-walk:
      name: Heel Walk
      logging: distance
      setup: Stand tall and lift your toes so that you balance on your heels.
      steps:
        - Walk in short steps without letting your toes drop.
