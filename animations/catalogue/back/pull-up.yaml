- primary: [lats]
  secondary: [biceps, upper_back, rear_delts, forearms]
  logging: body_weight
  bodyWeightShare: 1
  equipment: body_weight
  steps:
    - Pull yourself up until your chin is above your hands.
    - Lower yourself until your arms are straight.
  exercises:
    pull-up:
      name: Pull-Up
      aliases: [Weighted Pull-Up, Pullup]
      setup: Hang from a bar with an overhand grip just outside your shoulders.
    wide-grip-pull-up:
      name: Wide-Grip Pull-Up
      aliases: [Wide Pull-Up]
      setup: Hang from a bar with an overhand grip well outside your shoulders.
    chin-up:
      name: Chin-Up
      aliases: [Weighted Chin-Up, Chinup, Underhand Pull-Up]
      setup: Hang from a bar with a shoulder-width grip, palms toward you.
      primary: [lats, biceps]
      secondary: [upper_back, rear_delts, forearms]

- primary: [lats]
  secondary: [biceps, upper_back, rear_delts, forearms]
  logging: assisted
  bodyWeightShare: 1
  equipment: machine
  steps:
    - Pull yourself up until your chin is above your hands.
    - Lower yourself until your arms are straight.
  exercises:
    assisted-pull-up:
      name: Assisted Pull-Up
      setup: Kneel on the machine's pad and take the high handles overhand.
    assisted-chin-up:
      name: Assisted Chin-Up
      setup: Kneel on the machine's pad and take the high handles with your palms toward you.
      primary: [lats, biceps]
      secondary: [upper_back, rear_delts, forearms]
