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
    bodyweight-lunge:
      name: Bodyweight Lunge
      aliases: [Lunge, Forward Lunge]
      logging: body_weight
      bodyWeightShare: 0.8
      equipment: body_weight
      setup: Stand tall with your hands on your hips.
    barbell-lunge:
      name: Barbell Lunge
      aliases: [Barbell Forward Lunge]
      equipment: barbell
      setup: Stand tall with the bar on your upper back.
    kettlebell-lunge:
      name: Kettlebell Lunge
      equipment: kettlebell
      setup: Stand tall with a kettlebell in each hand at your sides.
    goblet-lunge:
      name: Goblet Lunge
      setup: Stand tall with one dumbbell at your chest.
    barbell-front-rack-lunge:
      name: Barbell Front Rack Lunge
      secondary: [adductors, hamstrings, abs, upper_back]
      equipment: barbell
      setup: Hold the bar on the front of your shoulders with your elbows high.
    barbell-overhead-lunge:
      name: Barbell Overhead Lunge
      secondary: [adductors, hamstrings, front_delts, traps, abs]
      equipment: barbell
      setup: Lock the bar overhead with your hands wider than your shoulders.
    dumbbell-overhead-lunge:
      name: Dumbbell Overhead Lunge
      secondary: [adductors, hamstrings, front_delts, traps, abs]
      setup: Lock two dumbbells overhead with your ribs down.

- primary: [quads, glutes]
  secondary: [obliques, adductors, hamstrings]
  logging: weight_reps
  equipment: medicine_ball
  steps:
    - Step into a lunge and turn your torso over your front leg.
    - Turn back to the front and push back to standing.
  exercises:
    medicine-ball-lunge-with-twist:
      name: Medicine Ball Lunge with Twist
      aliases: [Rotational Lunge]
      setup: Stand tall and hold a ball in front of your chest.
