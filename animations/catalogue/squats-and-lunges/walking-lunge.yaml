- primary: [quads, glutes]
  secondary: [adductors, hamstrings, calves]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Take a long step forward and lower your back knee almost to the floor.
    - Rise over your front foot and step straight into the next lunge.
  exercises:
    dumbbell-walking-lunge:
      name: Dumbbell Walking Lunge
      setup: Stand tall with dumbbells at your sides and a clear path ahead.
    bodyweight-walking-lunge:
      name: Bodyweight Walking Lunge
      aliases: [Walking Lunge]
      logging: body_weight
      bodyWeightShare: 0.8
      equipment: body_weight
      setup: Stand tall with your hands on your hips and a clear path ahead.
    barbell-walking-lunge:
      name: Barbell Walking Lunge
      equipment: barbell
      setup: Stand tall with the bar on your upper back and a clear path ahead.
    kettlebell-front-rack-walking-lunge:
      name: Kettlebell Front Rack Walking Lunge
      aliases: [Kettlebell Walking Lunge]
      secondary: [adductors, hamstrings, calves, abs]
      equipment: kettlebell
      setup: Hold two kettlebells at your chest, resting on your forearms.
    plate-overhead-walking-lunge:
      name: Plate Overhead Walking Lunge
      aliases: [Overhead Walking Lunge]
      secondary: [adductors, hamstrings, calves, front_delts, abs]
      equipment: plate
      setup: Hold a plate overhead with straight arms.
    sandbag-walking-lunge:
      name: Sandbag Walking Lunge
      aliases: [Sandbag Lunge]
      logging: distance
      equipment: other
      setup: Lay a sandbag across your upper back and hold its ends.
