- primary: [abs, hip_flexors]
  secondary: [obliques]
  logging: body_weight
  bodyWeightShare: 0.35
  equipment: body_weight
  steps:
    - Press your lower back down and raise your straight legs until they point up.
    - Lower them slowly, stopping before your back arches.
  exercises:
    lying-leg-raise:
      name: Lying Leg Raise
      aliases: [Flat Leg Raise, Leg Raise]
      setup: Lie on your back with your legs together and your hands by your hips.
    bench-leg-raise:
      name: Bench Leg Raise
      setup: Lie on a flat bench with your legs off the end and grip the bench behind your head.
    decline-leg-raise:
      name: Decline Leg Raise
      aliases: [Incline Leg Raise]
      setup: Lie head-up on a sloped bench and hold its top.
    lying-knee-raise:
      name: Lying Knee Raise
      aliases: [Flat Knee Raise]
      bodyWeightShare: 0.25
      setup: Lie on your back with your legs straight and your hands by your hips.
      steps:
        - Bend your knees and draw them toward your chest.
        - Straighten your legs until your heels hover above the floor.
    alternating-lying-leg-raise:
      name: Alternating Lying Leg Raise
      aliases: [Single-Leg Lowering]
      bodyWeightShare: 0.2
      setup: Lie on your back with both legs pointing up.
      steps:
        - Lower one leg almost to the floor, keeping your lower back down.
        - Raise it and change legs.
    flutter-kick:
      name: Flutter Kick
      logging: time
      bodyWeightShare: 0
      setup: Lie on your back with your straight legs just off the floor.
      steps:
        - Kick them up and down in small, quick strokes.
        - Keep your lower back pressed down.
    scissor-kick:
      name: Scissor Kick
      aliases: [Scissors]
      secondary: [obliques, adductors]
      logging: time
      bodyWeightShare: 0
      setup: Lie on your back with your straight legs just off the floor.
      steps:
        - Open your legs, then cross one over the other.
        - Change the top leg each time.
    lying-windshield-wiper:
      name: Lying Windshield Wiper
      aliases: [Windshield Wiper]
      primary: [obliques]
      secondary: [abs, hip_flexors]
      setup: Lie on your back with your arms wide and your legs pointing up.
      steps:
        - Lower your legs to one side, keeping your shoulders down.
        - Sweep them over to the other side.
    barbell-floor-wiper:
      name: Barbell Floor Wiper
      primary: [abs, obliques]
      secondary: [hip_flexors, front_delts, triceps]
      logging: weight_reps
      bodyWeightShare: 0
      equipment: barbell
      setup: Lie on your back and hold a bar above your chest on straight arms.
      steps:
        - Raise your straight legs toward one plate.
        - Lower them, then raise them toward the other.
    dragon-flag:
      name: Dragon Flag
      primary: [abs]
      secondary: [obliques, lats, hip_flexors, glutes]
      bodyWeightShare: 0.7
      setup: Lie on a bench, grip it behind your head and lift your body up onto your shoulder blades.
      steps:
        - Lower your body in one rigid line until it hovers above the bench.
        - Raise it without bending at the hips.
