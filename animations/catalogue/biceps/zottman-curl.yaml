- primary: [biceps, forearms]
  secondary: []
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Curl the weights with your palms up, then turn your palms down at the top.
    - Lower them slowly and turn your palms up again.
  exercises:
    zottman-curl:
      name: Zottman Curl
      setup: Stand with a dumbbell at each side, palms forward.
    zottman-preacher-curl:
      name: Zottman Preacher Curl
      setup: Sit at a preacher bench with both arms over the pad and a dumbbell in each hand.
