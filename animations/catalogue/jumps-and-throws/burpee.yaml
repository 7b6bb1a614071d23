- primary: [quads, chest]
  secondary: [glutes, triceps, front_delts, abs, calves]
  logging: body_weight
  bodyWeightShare: 0.7
  equipment: body_weight
  steps:
    - Put your hands down, jump your feet back and lower your chest to the floor.
    - Push up, jump your feet in and leap with your arms overhead.
  exercises:
    burpee:
      name: Burpee
      setup: Stand shoulder-width with clear floor behind you.
    squat-thrust:
      name: Squat Thrust
      aliases: [Sprawl, Half Burpee]
      primary: [quads]
      secondary: [glutes, abs, front_delts, hip_flexors]
      bodyWeightShare: 0.6
      setup: Stand shoulder-width with clear floor behind you.
      steps:
        - Put your hands down and jump your feet back to a plank.
        - Jump them in again and stand.
    burpee-box-jump:
      name: Burpee Box Jump
      setup: Stand a long step from a box, facing it.
      steps:
        - Drop your chest to the floor, then push up and jump your feet in.
        - Jump onto the box, stand tall and step down.
    burpee-broad-jump:
      name: Burpee Broad Jump
      setup: Stand with a clear path ahead.
      steps:
        - Drop your chest to the floor, then push up and jump your feet in.
        - Jump as far forward as you can.
    burpee-over-the-bar:
      name: Burpee Over the Bar
      aliases: [Lateral Burpee]
      setup: Stand side-on to a barbell on the floor.
      steps:
        - Drop your chest to the floor, then push up and jump your feet in.
        - Jump sideways over the bar.
