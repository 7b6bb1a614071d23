- primary: [quads, glutes]
  secondary: [calves, hamstrings]
  logging: weight_reps
  equipment: body_weight
  steps:
    - Dip into a squat and jump as high as you can.
    - Land softly with your knees over your toes.
  exercises:
    jump-squat:
      name: Jump Squat
      aliases: [Bodyweight Jump Squat]
      logging: body_weight
      bodyWeightShare: 0.9
      setup: Stand shoulder-width with your hands in front of your chest.
    dumbbell-jump-squat:
      name: Dumbbell Jump Squat
      equipment: dumbbell
      setup: Stand hip-width with light dumbbells at your sides.
    barbell-jump-squat:
      name: Barbell Jump Squat
      equipment: barbell
      setup: Pull a light bar tight onto your upper back.
    trap-bar-jump:
      name: Trap Bar Jump
      aliases: [Hex Bar Jump Squat]
      equipment: trap_bar
      setup: Stand inside a lightly loaded bar, holding its handles.
    vertical-jump:
      name: Vertical Jump
      aliases: [Countermovement Jump]
      logging: body_weight
      bodyWeightShare: 0.9
      setup: Stand hip-width with your arms raised.
      steps:
        - Swing your arms down as you dip, then jump and reach as high as you can.
        - Land softly.
    tuck-jump:
      name: Tuck Jump
      aliases: [Knee Tuck Jump]
      secondary: [calves, hamstrings, hip_flexors, abs]
      logging: body_weight
      bodyWeightShare: 0.9
      setup: Stand hip-width with soft knees.
      steps:
        - Jump and pull both knees toward your chest.
        - Land softly.
    star-jump:
      name: Star Jump
      secondary: [calves, hamstrings, abductors, side_delts]
      logging: body_weight
      bodyWeightShare: 0.9
      setup: Crouch with your feet together and your hands by your shins.
      steps:
        - Jump and spread your arms and legs wide.
        - Pull them in and land softly.
    jumping-lunge:
      name: Jumping Lunge
      aliases: [Split Squat Jump, Jump Lunge]
      logging: body_weight
      bodyWeightShare: 0.9
      setup: Start in a lunge with your back knee just off the floor.
      steps:
        - Jump and switch legs in the air.
        - Land softly in a lunge on the other side.
    kneeling-jump:
      name: Kneeling Jump
      aliases: [Kneeling Jump Squat]
      primary: [glutes]
      secondary: [quads, hamstrings, hip_flexors]
      logging: body_weight
      bodyWeightShare: 0.8
      setup: Kneel on a mat and sit back toward your heels.
      steps:
        - Swing your arms and snap your hips forward to leave the floor.
        - Land on your feet in a squat.
    pogo-jump:
      name: Pogo Jump
      aliases: [Pogo Hop, Ankle Hop]
      primary: [calves]
      secondary: [quads]
      logging: body_weight
      bodyWeightShare: 0.9
      setup: Stand tall on the balls of your feet.
      steps:
        - Bounce quickly from your ankles with your knees almost straight.
    single-leg-hop:
      name: Single-Leg Hop
      aliases: [Single-Leg Pogo]
      primary: [calves]
      secondary: [quads, glutes]
      logging: body_weight
      bodyWeightShare: 0.9
      setup: Stand on one leg with a soft knee.
      steps:
        - Hop on the spot, landing lightly on the ball of that foot.
    power-skip:
      name: Power Skip
      secondary: [calves, hamstrings, hip_flexors]
      logging: body_weight
      bodyWeightShare: 0.9
      setup: Stand tall with a clear path ahead.
      steps:
        - Skip as high as you can, driving one knee and the opposite arm up.
        - Land softly and change sides.
