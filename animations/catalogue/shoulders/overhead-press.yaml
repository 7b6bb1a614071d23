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
    standing-smith-machine-overhead-press:
      name: Standing Smith Machine Overhead Press
      aliases: [Standing Smith Machine Military Press]
      setup: Stand with the bar at your collarbones, hands just outside your shoulders, and unhook it.
      equipment: smith_machine
    barbell-z-press:
      name: Barbell Z Press
      aliases: [Z Press]
      setup: Sit tall on the floor with your legs straight and the bar on the front of your shoulders.
      secondary: [side_delts, triceps, traps, abs]
    swiss-bar-overhead-press:
      name: Swiss Bar Overhead Press
      aliases: [Football Bar Overhead Press]
      setup: Stand with a Swiss bar at your collarbones, palms facing each other.
    log-press:
      name: Log Press
      aliases: [Strongman Log Press]
      setup: Stand with the log high on your chest, hands on its handles and elbows up.
      secondary: [side_delts, triceps, traps, chest]
      equipment: other
      steps:
        - Press the log overhead and bring your head through under it.
        - Lower it to your chest.
    overhead-pin-press:
      name: Overhead Pin Press
      aliases: [Shoulder Pin Press]
      setup: Stand in a rack with the bar resting on pins at about chin height.
      steps:
        - Press the bar from a dead stop until your arms are straight overhead.
        - Lower it until it rests on the pins again.
    bradford-press:
      name: Bradford Press
      aliases: [Rocky Press]
      setup: Stand with the bar on the front of your shoulders in a fairly wide grip.
      primary: [front_delts, side_delts]
      secondary: [triceps, traps]
      steps:
        - Press the bar just over your head and lower it behind your neck.
        - Press it back over to the front without locking your elbows.
    barbell-overhead-hold:
      name: Barbell Overhead Hold
      setup: Stand and press the bar overhead, hands just outside your shoulders.
      secondary: [side_delts, triceps, traps, abs]
      logging: time
      steps:
        - Hold it over the middle of your feet with straight arms.
        - Keep your ribs down and breathe steadily.

- primary: [front_delts, side_delts]
  secondary: [triceps, traps, rotator_cuff]
  logging: weight_reps
  equipment: barbell
  steps:
    - Press the bar straight up until your arms are locked.
    - Lower it behind your head only as far as is comfortable.
  exercises:
    behind-the-neck-press:
      name: Behind-the-Neck Press
      aliases: [Standing Behind-the-Neck Overhead Press]
      setup: Stand with the bar across your upper back in a wide grip.
    seated-behind-the-neck-press:
      name: Seated Behind-the-Neck Press
      setup: Sit upright on a bench with the bar across your upper back in a wide grip.
    smith-machine-behind-the-neck-press:
      name: Smith Machine Behind-the-Neck Press
      setup: Sit upright with the bar just behind your head, take a wide grip and unhook it.
      equipment: smith_machine
