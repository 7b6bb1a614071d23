- primary: [obliques, lats]
  secondary: [side_delts, abs, triceps, forearms]
  logging: time
  equipment: body_weight
  steps:
    - Push with your bottom arm, pull with your top arm and lift your legs.
    - Hold your body level with the floor.
  exercises:
    human-flag:
      name: Human Flag
      setup: Stand side-on to a pole and grip it with one hand high and one low.
