- primary: [front_delts]
  secondary: [side_delts, triceps, traps, obliques]
  logging: weight_reps
  equipment: kettlebell
  steps:
    - Press the bell overhead with your forearm upright.
    - Lower it back to your shoulder.
  exercises:
    kettlebell-overhead-press:
      name: Kettlebell Overhead Press
      aliases:
        [
          Kettlebell Press,
          Kettlebell Shoulder Press,
          Kettlebell Military Press,
          Single-Arm Kettlebell Press,
        ]
      setup: Stand with one kettlebell racked at your shoulder, resting on your forearm.
    half-kneeling-kettlebell-press:
      name: Half-Kneeling Kettlebell Press
      setup: Kneel on one knee with a kettlebell racked at the shoulder on that side.
    kettlebell-z-press:
      name: Kettlebell Z Press
      aliases: [Seated Kettlebell Press]
      setup: Sit tall on the floor with your legs straight and apart and one kettlebell racked.
    kettlebell-bottoms-up-press:
      name: Kettlebell Bottoms-Up Press
      setup: Stand gripping a kettlebell upside down at your shoulder, with the ball above the handle.
      secondary: [side_delts, triceps, rotator_cuff, forearms]
    half-kneeling-bottoms-up-press:
      name: Half-Kneeling Bottoms-Up Press
      setup: Kneel on one knee and grip a kettlebell upside down at the shoulder on that side.
      secondary: [side_delts, triceps, rotator_cuff, forearms, obliques]
    kettlebell-side-press:
      name: Kettlebell Side Press
      setup: Stand wide with one kettlebell racked and your hip pushed out under it.
      steps:
        - Lean away from the bell as you press it to a straight arm.
        - Stand upright and lower it to your shoulder.
    double-kettlebell-overhead-press:
      name: Double Kettlebell Overhead Press
      aliases: [Double Kettlebell Press, Double Kettlebell Military Press]
      setup: Stand with a kettlebell racked at each shoulder.
      secondary: [side_delts, triceps, traps]
      steps:
        - Press both bells up until your arms are straight overhead.
        - Lower them back to your shoulders.
    kettlebell-seesaw-press:
      name: Kettlebell Seesaw Press
      aliases: [Alternating Kettlebell Press]
      setup: Stand with a kettlebell racked at each shoulder and press one overhead.
      steps:
        - Lower that bell as you press the other, so they pass each other.
        - Keep changing sides in a steady rhythm.
    two-hand-kettlebell-press:
      name: Two-Hand Kettlebell Press
      aliases: [Kettlebell Goblet Press]
      setup: Stand holding one kettlebell by its horns at your chest.
      secondary: [side_delts, triceps, traps]
      steps:
        - Press the bell past your face until your arms are straight overhead.
        - Lower it back to your chest.
