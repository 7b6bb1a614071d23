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
