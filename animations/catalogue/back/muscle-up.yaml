- primary: [lats, triceps]
  secondary: [chest, biceps, upper_back, front_delts, forearms, abs]
  logging: body_weight
  bodyWeightShare: 1
  equipment: body_weight
  steps:
    - Pull hard until your hands reach your lower chest, then roll your shoulders over them.
    - Press to straight arms, then lower yourself back to the hang.
  exercises:
    muscle-up:
      name: Muscle-Up
      aliases: [Bar Muscle-Up]
      setup: Hang from a high bar with an overhand grip, wrists rolled on top.
    ring-muscle-up:
      name: Ring Muscle-Up
      aliases: [Strict Ring Muscle-Up]
      setup: Hang from two rings with your wrists hooked over them in a false grip.
      equipment: suspension
    band-assisted-muscle-up:
      name: Band-Assisted Muscle-Up
      aliases: [Banded Muscle-Up]
      setup: Loop a band over a high bar, put a foot in it and hang with an overhand grip.
      logging: assisted
      equipment: band
    kipping-bar-muscle-up:
      name: Kipping Bar Muscle-Up
      setup: Hang from a high bar and swing between an arched and a hollow shape.
      steps:
        - Drive your hips toward the bar and swing your shoulders over it.
        - Press to straight arms, then drop back into the swing.
    kipping-ring-muscle-up:
      name: Kipping Ring Muscle-Up
      setup: Hang from two rings and swing between an arched and a hollow shape.
      equipment: suspension
      steps:
        - Drive your hips toward the rings, then sit up fast into a deep dip.
        - Press to straight arms, then drop back into the swing.
    jumping-muscle-up:
      name: Jumping Muscle-Up
      setup: Stand under a bar just above head height and grip it overhand.
      bodyWeightShare: 0.6
      steps:
        - Jump and pull until your chest rolls over the bar.
        - Press to straight arms, then lower yourself onto your feet.
