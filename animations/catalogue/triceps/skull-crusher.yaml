- primary: [triceps]
  logging: weight_reps
  equipment: barbell
  steps:
    - Bend your elbows to lower the bar toward your forehead.
    - Straighten your arms, keeping your upper arms still.
  exercises:
    barbell-skull-crusher:
      name: Barbell Skull Crusher
      aliases: [Barbell Skullcrusher, Lying Barbell Triceps Extension]
      setup: Lie on a flat bench with the bar over your shoulders in a narrow overhand grip.
    ez-bar-skull-crusher:
      name: EZ-Bar Skull Crusher
      aliases: [EZ-Bar Skullcrusher, Skull Crusher, Skullcrusher, Lying Triceps Extension]
      setup: Lie on a flat bench with the bar over your shoulders, held overhand on its inner bends.
      equipment: ez_bar
    incline-ez-bar-skull-crusher:
      name: Incline EZ-Bar Skull Crusher
      aliases: [Incline Skullcrusher, Incline EZ-Bar Triceps Extension]
      setup: Lie on an incline bench with the bar over your shoulders in a narrow overhand grip.
      equipment: ez_bar
    decline-ez-bar-skull-crusher:
      name: Decline EZ-Bar Skull Crusher
      aliases: [Decline Skullcrusher, Decline EZ-Bar Triceps Extension]
      setup: Lie on a decline bench with the bar over your shoulders in a narrow overhand grip.
      equipment: ez_bar
    cable-skull-crusher:
      name: Cable Skull Crusher
      aliases: [Cable Skullcrusher, Lying Cable Triceps Extension]
      setup: Lie on a bench with your head toward a low pulley and hold a bar over your shoulders.
      equipment: cable
    floor-skull-crusher:
      name: Floor Skull Crusher
      aliases: [Dead-Stop Skull Crusher]
      setup: Lie on the floor with an EZ bar over your shoulders in a narrow overhand grip.
      equipment: ez_bar
      steps:
        - Bend your elbows and set the bar on the floor just behind your head.
        - Straighten your arms from that dead stop.
    behind-the-head-skull-crusher:
      name: Behind-the-Head Skull Crusher
      setup: Lie with your head at the end of a bench and hold an EZ bar with your arms tilted back.
      secondary: [lats]
      equipment: ez_bar
      steps:
        - Bend your elbows to lower the bar behind your head.
        - Straighten your arms, keeping them tilted back.
    ez-bar-pullover-and-press:
      name: EZ-Bar Pullover and Press
      setup: Lie on a flat bench with the bar on your chest in a narrow overhand grip.
      secondary: [chest, lats, front_delts]
      equipment: ez_bar
      steps:
        - With bent elbows, take the bar behind your head and pull it back to your chest.
        - Press it to straight arms and lower it again.

- primary: [triceps]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Bend your elbows to lower your hands beside your head.
    - Straighten your arms, keeping your upper arms still.
  exercises:
    dumbbell-skull-crusher:
      name: Dumbbell Skull Crusher
      aliases: [Dumbbell Skullcrusher, Lying Dumbbell Triceps Extension]
      setup: Lie on a flat bench with the dumbbells over your shoulders, palms facing each other.
    incline-dumbbell-skull-crusher:
      name: Incline Dumbbell Skull Crusher
      aliases: [Incline Dumbbell Triceps Extension]
      setup: Lie on an incline bench with the dumbbells over your shoulders, palms facing each other.
    decline-dumbbell-skull-crusher:
      name: Decline Dumbbell Skull Crusher
      aliases: [Decline Dumbbell Triceps Extension]
      setup: Lie on a decline bench with the dumbbells over your shoulders, palms facing each other.
    dumbbell-floor-skull-crusher:
      name: Dumbbell Floor Skull Crusher
      setup: Lie on the floor with your knees bent and the dumbbells over your shoulders.
    band-skull-crusher:
      name: Band Skull Crusher
      aliases: [Lying Band Triceps Extension]
      setup: Lie with a band anchored low behind your head and hold its ends over your shoulders.
      equipment: band
    kettlebell-skull-crusher:
      name: Kettlebell Skull Crusher
      aliases: [Lying Kettlebell Triceps Extension]
      setup: Lie on a flat bench holding one kettlebell by its horns over your shoulders.
      equipment: kettlebell
      steps:
        - Bend your elbows to lower the bell just behind your head.
        - Straighten your arms, keeping your upper arms still.
    single-arm-dumbbell-skull-crusher:
      name: Single-Arm Dumbbell Skull Crusher
      aliases: [Single-Arm Lying Triceps Extension]
      setup: Lie on a flat bench with one dumbbell over your shoulder, palm facing in.
      steps:
        - Bend your elbow to lower the weight beside your ear.
        - Straighten your arm, keeping your upper arm still.
    cross-body-dumbbell-triceps-extension:
      name: Cross-Body Dumbbell Triceps Extension
      aliases: [Cross-Face Triceps Extension]
      setup: Lie on a flat bench with one dumbbell over your shoulder, palm toward your feet.
      steps:
        - Bend your elbow to lower the weight toward the opposite shoulder.
        - Straighten your arm, keeping your upper arm still.
    rolling-dumbbell-triceps-extension:
      name: Rolling Dumbbell Triceps Extension
      setup: Lie on a flat bench with the dumbbells over your shoulders, palms facing each other.
      secondary: [lats]
      steps:
        - Lower the weights to your shoulders, then roll your elbows back over your head.
        - Pull your elbows forward and straighten your arms in one move.
    tate-press:
      name: Tate Press
      aliases: [Wide-Elbow Triceps Press, Elbows-Out Triceps Extension]
      setup: Lie on a flat bench with the dumbbells together over your chest, palms toward your feet.
      steps:
        - Bend your elbows outward to lower the inner ends of the weights to your chest.
        - Straighten your arms again.
    pjr-pullover:
      name: PJR Pullover
      setup: Lie on a flat bench and hold one dumbbell over your chest in both hands.
      secondary: [lats, chest]
      steps:
        - Bend your elbows as you reach the weight back and down behind your head.
        - Pull it back up, straightening your arms as it rises.
