- primary: [side_delts]
  secondary: [front_delts, traps]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Raise your arms out to the sides until your elbows reach shoulder height.
    - Lower them slowly.
  exercises:
    dumbbell-lateral-raise:
      name: Dumbbell Lateral Raise
      aliases: [Lateral Raise, Dumbbell Side Raise, Side Lateral Raise]
      setup: Stand with a dumbbell at each side and your elbows slightly bent.
    machine-lateral-raise:
      name: Machine Lateral Raise
      aliases: [Seated Machine Lateral Raise]
      setup: Sit with your elbows bent and the pads against the outside of your arms.
      equipment: machine
    seated-dumbbell-lateral-raise:
      name: Seated Dumbbell Lateral Raise
      aliases: [Seated Lateral Raise]
      setup: Sit on the end of a bench with a dumbbell hanging at each side.
    chest-supported-lateral-raise:
      name: Chest-Supported Lateral Raise
      setup: Sit chest down against a steep incline bench with a dumbbell hanging from each hand.
      secondary: [rear_delts, traps]
    bent-arm-lateral-raise:
      name: Bent-Arm Lateral Raise
      setup: Stand holding two dumbbells with your elbows at your sides, bent to a right angle.
    kettlebell-lateral-raise:
      name: Kettlebell Lateral Raise
      setup: Stand with a kettlebell at each side and your elbows slightly bent.
      equipment: kettlebell
    band-lateral-raise:
      name: Band Lateral Raise
      setup: Stand on a band and hold an end at each side.
      equipment: band
    standing-machine-lateral-raise:
      name: Standing Machine Lateral Raise
      setup: Stand in the machine with your shoulders level with its pivots and take the low handles.
      equipment: machine
    lu-raise:
      name: Lu Raise
      aliases: [Full-Range Lateral Raise, Overhead Lateral Raise]
      setup: Stand with a light plate at each side.
      secondary: [front_delts, traps, serratus]
      equipment: plate
      steps:
        - Raise your arms out to the sides and on up until the plates meet overhead.
        - Lower them along the same arc.
    dumbbell-crucifix-hold:
      name: Dumbbell Crucifix Hold
      aliases: [Lateral Raise Hold]
      setup: Stand and raise two dumbbells out to your sides at shoulder height.
      logging: time
      steps:
        - Hold them there with your arms almost straight.
        - Keep your shoulders down and your torso upright.
    dumbbell-poliquin-raise:
      name: Dumbbell Poliquin Raise
      aliases: [Poliquin Lateral Raise]
      setup: Stand holding two dumbbells with your elbows bent to a right angle.
      steps:
        - Raise your elbows to shoulder height, then straighten your arms out to the sides.
        - Lower the weights slowly with straight arms.

- primary: [side_delts]
  secondary: [front_delts, traps]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Raise your arm away from your side until it is at a right angle to your torso.
    - Lower it slowly.
  exercises:
    single-arm-dumbbell-lateral-raise:
      name: Single-Arm Dumbbell Lateral Raise
      aliases: [One-Arm Dumbbell Lateral Raise]
      setup: Stand upright with a dumbbell at one side and your other hand on your hip.
    lean-away-dumbbell-lateral-raise:
      name: Lean-Away Dumbbell Lateral Raise
      aliases: [Leaning Dumbbell Lateral Raise]
      setup: Hold a post with your feet close to it and lean away, a dumbbell in your free hand.
    side-lying-dumbbell-lateral-raise:
      name: Side-Lying Dumbbell Lateral Raise
      setup: Lie on your side on a flat bench with a dumbbell on your top thigh.
      secondary: [rotator_cuff, traps]
    incline-dumbbell-lateral-raise:
      name: Incline Dumbbell Lateral Raise
      setup: Lie on your side against an incline bench with a dumbbell on your top thigh.
      secondary: [rotator_cuff, traps]
    landmine-lateral-raise:
      name: Landmine Lateral Raise
      setup: Stand side-on to the landmine with the bar's end in one hand at the opposite hip.
      equipment: landmine
      steps:
        - With your arm almost straight, sweep the bar up and out to head height.
        - Lower it along the same arc.
