- primary: [quads, glutes]
  secondary: [adductors, hamstrings]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Take a long step forward and lower your back knee almost to the floor.
    - Push off your front foot to step back to standing.
  exercises:
    dumbbell-lunge:
      name: Dumbbell Lunge
      aliases: [Dumbbell Forward Lunge]
      setup: Stand tall with a dumbbell in each hand at your sides.
