- primary: [front_delts, quads]
  secondary: [triceps, glutes, traps, calves]
  logging: weight_reps
  equipment: barbell
  steps:
    - Dip straight down and drive the weight off your shoulders.
    - Split one foot forward and one back as your arms lock overhead.
    - Step your feet together, front foot first.
  exercises:
    split-jerk:
      name: Split Jerk
      aliases: [Jerk]
      setup: Stand with the bar on the front of your shoulders.
    behind-the-neck-split-jerk:
      name: Behind-the-Neck Split Jerk
      aliases: [Behind-the-Neck Jerk]
      setup: Stand with the bar on your upper back and your hands just outside your shoulders.
    dumbbell-split-jerk:
      name: Dumbbell Split Jerk
      equipment: dumbbell
      setup: Stand with a dumbbell resting on each shoulder.
    landmine-split-jerk:
      name: Landmine Split Jerk
      equipment: landmine
      setup: Face the landmine and hold the end of the bar at one shoulder.
      steps:
        - Dip and drive the bar up and forward.
        - Split your feet as your arm locks, then step them together.

- primary: [front_delts, quads]
  secondary: [triceps, glutes, traps, calves]
  logging: weight_reps
  equipment: barbell
  steps:
    - Dip straight down and drive the weight off your shoulders.
    - Drop into a quarter squat as your arms lock overhead.
    - Stand tall, then lower the weight.
  exercises:
    push-jerk:
      name: Push Jerk
      aliases: [Power Jerk]
      setup: Stand with the bar on the front of your shoulders.
    dumbbell-push-jerk:
      name: Dumbbell Push Jerk
      equipment: dumbbell
      setup: Stand with a dumbbell resting on each shoulder.
    squat-jerk:
      name: Squat Jerk
      setup: Stand with the bar on the front of your shoulders.
      steps:
        - Dip straight down and drive the bar up.
        - Drop into a full squat as your arms lock overhead.
        - Stand up with the bar overhead.
