- primary: [front_delts]
  secondary: [chest, triceps, serratus, obliques]
  logging: weight_reps
  equipment: landmine
  steps:
    - Press the bar up and forward until your arm is straight.
    - Lower it back to your shoulder.
  exercises:
    landmine-press:
      name: Landmine Press
      aliases:
        [Single-Arm Landmine Press, Single-Arm Barbell Landmine Press, Landmine Shoulder Press]
      setup: Stand facing the landmine with the bar's end in one hand at your shoulder.
    half-kneeling-landmine-press:
      name: Half-Kneeling Landmine Press
      setup: Kneel on one knee with the bar's end at the shoulder on that side.
    landmine-z-press:
      name: Landmine Z Press
      aliases: [Seated Landmine Press]
      setup: Sit tall on the floor with your legs apart and the bar's end at one shoulder.
    shoulder-to-shoulder-landmine-press:
      name: Shoulder-to-Shoulder Landmine Press
      aliases: [Alternating Landmine Press]
      setup: Stand holding the bar's end in both hands at one shoulder.
      steps:
        - Press it up to the middle until your arms are straight.
        - Lower it to your other shoulder.
