- primary: [front_delts, side_delts]
  secondary: [traps, serratus]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Raise the weights in front of you to shoulder height and lower them.
    - Raise them out to the sides and lower them again.
  exercises:
    dumbbell-front-to-lateral-raise:
      name: Dumbbell Front-to-Lateral Raise
      aliases: [Front and Side Raise]
      setup: Stand with a dumbbell at each side and your elbows slightly bent.
    dumbbell-l-raise:
      name: Dumbbell L Raise
      setup: Stand with a dumbbell at each side and your elbows slightly bent.
      steps:
        - Raise one arm to the front and the other to the side, both to shoulder height.
        - Lower them and swap directions.
    dumbbell-six-way-raise:
      name: Dumbbell Six-Way Raise
      aliases: [6-Way Raise]
      setup: Sit on the end of a bench with a light dumbbell at each side.
      steps:
        - Raise your arms to the sides, bring them together in front, then lift them overhead.
        - Retrace the same three moves to the start.
    standing-dumbbell-around-the-world:
      name: Standing Dumbbell Around the World
      aliases: [Shoulder Around the World]
      setup: Stand with the dumbbells at your thighs, palms forward.
      steps:
        - Sweep your arms out and up in a wide circle until the weights meet overhead.
        - Lower them along the same circle.
    dumbbell-scaption:
      name: Dumbbell Scaption
      aliases: [Full Can Raise, Scaption Raise]
      setup: Stand with a light dumbbell at each side, thumbs forward.
      secondary: [rotator_cuff, traps, serratus]
      steps:
        - Raise your arms to shoulder height, halfway between front and side, thumbs up.
        - Lower them slowly.
