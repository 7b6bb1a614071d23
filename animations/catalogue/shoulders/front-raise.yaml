- primary: [front_delts]
  secondary: [side_delts, chest, serratus]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - With your elbows almost straight, raise your arms in front of you to shoulder height.
    - Lower them without swinging.
  exercises:
    dumbbell-front-raise:
      name: Dumbbell Front Raise
      aliases: [Front Raise]
      setup: Stand with the dumbbells in front of your thighs, palms toward you.
    barbell-front-raise:
      name: Barbell Front Raise
      setup: Stand with the bar at your thighs in a shoulder-width overhand grip.
      equipment: barbell
    cable-front-raise:
      name: Cable Front Raise
      setup: Face away from a low pulley with the cable between your legs and hold a bar overhand.
      equipment: cable
