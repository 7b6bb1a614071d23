- primary: [quads]
  secondary: [glutes, adductors, upper_back, abs]
  logging: weight_reps
  equipment: barbell
  steps:
    - Squat as deep as you can with your chest tall and your elbows up.
    - Stand up without letting the weight tip you forward.
  exercises:
    barbell-front-squat:
      name: Barbell Front Squat
      aliases: [Front Squat]
      setup: Rest the bar on the front of your shoulders with your fingertips under it.
