- primary: [front_delts]
  secondary: [side_delts, triceps, traps]
  logging: weight_reps
  equipment: barbell
  steps:
    - Press the bar past your face until your arms are straight overhead.
    - Lower it to your collarbones.
  exercises:
    barbell-overhead-press:
      name: Barbell Overhead Press
      aliases:
        [
          Overhead Press,
          Military Press,
          Strict Military Press,
          Standing Military Press,
          Strict Press,
          Barbell Shoulder Press,
          OHP,
        ]
      setup: Stand with the bar on the front of your shoulders, hands just outside them.
    seated-barbell-overhead-press:
      name: Seated Barbell Overhead Press
      aliases: [Seated Military Press, Seated Barbell Shoulder Press]
      setup: Sit on an upright bench with the bar at your collarbones, hands just outside your shoulders.
    smith-machine-overhead-press:
      name: Smith Machine Overhead Press
      aliases: [Smith Machine Shoulder Press, Seated Smith Machine Shoulder Press]
      setup: Sit on an upright bench with the bar just in front of your shoulders and unhook it.
      equipment: smith_machine
