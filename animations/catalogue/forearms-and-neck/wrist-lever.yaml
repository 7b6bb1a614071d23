- primary: [forearms]
  secondary: []
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Turn your forearm slowly until your palm faces down.
    - Turn it back the other way until your palm faces up.
  exercises:
    dumbbell-pronation-and-supination:
      name: Dumbbell Pronation and Supination
      aliases: [Dumbbell Wrist Rotation, Forearm Rotation]
      setup: Sit with one forearm on your thigh and hold a dumbbell upright, loaded only at the top.
      secondary: [biceps]
    dumbbell-radial-deviation:
      name: Dumbbell Radial Deviation
      aliases: [Front Wrist Lever]
      setup: Stand with a dumbbell at your side, loaded only at the end in front of your hand.
      steps:
        - Tip the weight up on your thumb side, moving only your wrist.
        - Lower it slowly.
    dumbbell-ulnar-deviation:
      name: Dumbbell Ulnar Deviation
      aliases: [Rear Wrist Lever]
      setup: Stand with a dumbbell at your side, loaded only at the end behind your hand.
      steps:
        - Tip the weight up on your little-finger side, moving only your wrist.
        - Lower it slowly.
