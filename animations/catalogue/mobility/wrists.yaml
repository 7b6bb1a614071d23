- primary: [forearms]
  secondary: []
  logging: time
  equipment: body_weight
  steps:
    - Draw the fingers gently toward you with your other hand.
    - Hold, then change sides.
  exercises:
    wrist-flexor-stretch:
      name: Wrist Flexor Stretch
      setup: Hold one arm straight out with your palm facing away and your fingers up.
    wrist-extensor-stretch:
      name: Wrist Extensor Stretch
      setup: Hold one arm straight out with your palm facing you and your fingers down.
    wrist-circles:
      name: Wrist Circles
      setup: Bend your elbows and make loose fists.
      steps:
        - Circle your hands slowly both ways, keeping your forearms still.
    quadruped-wrist-rocks:
      name: Quadruped Wrist Rocks
      setup: Start on all fours with your palms flat and your fingers spread.
      steps:
        - Rock your shoulders forward past your wrists, then back.
