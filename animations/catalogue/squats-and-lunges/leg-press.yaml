- primary: [quads, glutes]
  secondary: [adductors]
  logging: weight_reps
  equipment: machine
  steps:
    - Bend your knees toward your chest as far as your hips stay on the seat.
    - Press until your legs are almost straight.
  exercises:
    machine-leg-press:
      name: Machine Leg Press
      aliases: [Leg Press, 45-Degree Leg Press, Incline Leg Press]
      setup: Lie back in the angled seat with your feet shoulder-width apart on the platform.
    seated-leg-press:
      name: Seated Leg Press
      aliases: [Horizontal Leg Press]
      setup: Sit upright with your feet shoulder-width apart on the platform in front of you.

- primary: [quads, glutes]
  secondary: [adductors]
  logging: weight_reps
  equipment: machine
  steps:
    - Bend that knee toward your chest, keeping your hips level.
    - Press until the leg is almost straight.
  exercises:
    single-leg-press:
      name: Single-Leg Press
      aliases: [One-Leg Press]
      setup: Lie back in the angled seat with one foot on the platform and the other clear of it.
