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
    standing-concentration-curl:
      name: Standing Concentration Curl
      aliases: [Arnold Concentration Curl]
      setup: Hinge forward with one hand on your knee and a dumbbell hanging freely from the other.
    cable-concentration-curl:
      name: Cable Concentration Curl
      setup: Sit by a low pulley with its handle in one hand and that elbow against your inner thigh.
      equipment: cable
    barbell-concentration-curl:
      name: Barbell Concentration Curl
      setup: Sit leaning forward with both elbows inside your knees and a narrow underhand grip.
      equipment: barbell
      steps:
        - Curl the bar toward your chin without moving your upper arms.
        - Lower it until your arms are straight.
