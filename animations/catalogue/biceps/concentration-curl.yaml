- primary: [biceps]
  secondary: [forearms]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Curl your hand toward your shoulder without moving your upper arm.
    - Lower it until your arm is straight.
  exercises:
    dumbbell-concentration-curl:
      name: Dumbbell Concentration Curl
      aliases: [Concentration Curl]
      setup: Sit leaning forward with a dumbbell in one hand and that elbow against your inner thigh.
