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
    wide-stance-leg-press:
      name: Wide-Stance Leg Press
      aliases: [Sumo Leg Press]
      primary: [quads, glutes, adductors]
      secondary: []
      setup: Lie back in the angled seat with your feet wide on the platform and your toes out.
    narrow-stance-leg-press:
      name: Narrow-Stance Leg Press
      aliases: [Close-Stance Leg Press]
      primary: [quads]
      secondary: [glutes]
      setup: Lie back in the angled seat with your feet almost together on the platform.
    high-foot-leg-press:
      name: High-Foot Leg Press
      aliases: [Glute Leg Press]
      primary: [glutes, quads]
      secondary: [adductors, hamstrings]
      setup: Lie back in the angled seat with your feet near the top of the platform.
    low-foot-leg-press:
      name: Low-Foot Leg Press
      aliases: [Quad Leg Press]
      primary: [quads]
      secondary: [glutes]
      setup: Lie back in the angled seat with your feet flat near the bottom of the platform.
    vertical-leg-press:
      name: Vertical Leg Press
      setup: Lie on your back with your feet on the platform directly above your hips.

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
    seated-single-leg-press:
      name: Seated Single-Leg Press
      aliases: [Horizontal Single-Leg Press]
      setup: Sit upright with one foot on the platform and the other clear of it.
