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
      setup: Lean on the back pad, fasten the belt across your hips and plant your feet.
