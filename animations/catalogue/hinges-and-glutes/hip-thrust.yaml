- primary: [glutes]
  secondary: [hamstrings, quads, adductors]
  logging: weight_reps
  equipment: barbell
  steps:
    - Push through your heels until your hips are in line with your knees and shoulders.
    - Squeeze your glutes with your ribs down, then lower your hips.
  exercises:
    barbell-hip-thrust:
      name: Barbell Hip Thrust
      aliases: [Hip Thrust]
      setup: Sit with your upper back against a bench, knees bent and a padded bar across your hips.
    machine-hip-thrust:
      name: Machine Hip Thrust
      aliases: [Glute Drive]
      equipment: machine
      setup: Lean on the back pad, lower the lever's pad onto your hips and plant your feet.
    dumbbell-hip-thrust:
      name: Dumbbell Hip Thrust
      equipment: dumbbell
      setup: Sit with your upper back against a bench, knees bent and a dumbbell across your hips.
    smith-machine-hip-thrust:
      name: Smith Machine Hip Thrust
      equipment: smith_machine
      setup: Sit with your upper back against a bench and the machine's padded bar across your hips.
    bodyweight-hip-thrust:
      name: Bodyweight Hip Thrust
      aliases: [Shoulder-Elevated Glute Bridge]
      logging: body_weight
      bodyWeightShare: 0.5
      equipment: body_weight
      setup: Sit with your upper back against a bench, knees bent and feet flat.
    band-hip-thrust:
      name: Band Hip Thrust
      equipment: band
      setup: Sit with your upper back against a bench and a band anchored across your hips.
    b-stance-hip-thrust:
      name: B-Stance Hip Thrust
      aliases: [Staggered Hip Thrust]
      setup: Lean on a bench with a bar across your hips, one foot flat and the other ahead on its heel.
    feet-elevated-hip-thrust:
      name: Feet-Elevated Hip Thrust
      logging: body_weight
      bodyWeightShare: 0.6
      equipment: body_weight
      setup: Rest your upper back on one bench and your heels on another.

- primary: [glutes]
  secondary: [hamstrings, abductors]
  logging: weight_reps
  equipment: body_weight
  steps:
    - Push through the planted heel until your hips are in line with your torso.
    - Lower your hips without letting them tilt.
  exercises:
    single-leg-hip-thrust:
      name: Single-Leg Hip Thrust
      logging: body_weight
      bodyWeightShare: 0.55
      setup: Rest your upper back on a bench with one foot flat and the other knee lifted.
    dumbbell-single-leg-hip-thrust:
      name: Dumbbell Single-Leg Hip Thrust
      equipment: dumbbell
      setup: Rest your upper back on a bench, lift one knee and hold a dumbbell on the other hip.

- primary: [glutes]
  secondary: [quads, hamstrings]
  logging: weight_reps
  equipment: band
  steps:
    - Sit your hips back toward your heels.
    - Drive them forward until you are kneeling tall.
  exercises:
    kneeling-band-hip-thrust:
      name: Kneeling Band Hip Thrust
      setup: Kneel facing away from the anchor with a band around your hips.
    kneeling-cable-hip-thrust:
      name: Kneeling Cable Hip Thrust
      equipment: cable
      setup: Kneel facing away from a low pulley with its belt around your hips.
    barbell-kneeling-squat:
      name: Barbell Kneeling Squat
      aliases: [Kneeling Squat]
      equipment: barbell
      setup: Kneel tall on a pad with the bar on your upper back.
