- primary: [lats, upper_back]
  secondary: [biceps, rear_delts, forearms]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Pull the weight to your side without twisting your torso.
    - Lower it until your arm is straight.
  exercises:
    single-arm-dumbbell-row:
      name: Single-Arm Dumbbell Row
      aliases: [Dumbbell Row, One-Arm Dumbbell Row, Bent-Over One-Arm Dumbbell Row]
      setup: Put one hand and knee on a bench and let a dumbbell hang from your other hand.
