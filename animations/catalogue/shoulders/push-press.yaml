- primary: [front_delts]
  secondary: [triceps, side_delts, traps, quads, glutes]
  logging: weight_reps
  equipment: barbell
  steps:
    - Dip a little at the knees with your torso upright.
    - Drive up with your legs and press the weight overhead.
    - Lower it back to shoulder height.
  exercises:
    push-press:
      name: Push Press
      setup: Stand with the bar on the front of your shoulders and your feet hip-width apart.
