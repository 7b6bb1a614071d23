- primary: [chest]
  secondary: [front_delts]
  logging: time
  equipment: body_weight
  steps:
    - Hold a mild stretch and breathe slowly.
    - Ease off and change sides.
  exercises:
    cross-body-shoulder-stretch:
      name: Cross-Body Shoulder Stretch
      aliases: [Rear Delt Stretch]
      primary: [rear_delts]
      secondary: [upper_back, rotator_cuff]
      setup: Pull one straight arm across your chest with your other forearm.
    overhead-triceps-stretch:
      name: Overhead Triceps Stretch
      aliases: [Triceps Stretch]
      primary: [triceps]
      secondary: [lats]
      setup: Reach one hand down behind your neck and ease that elbow back with your other hand.
    wall-chest-stretch:
      name: Wall Chest Stretch
      aliases: [Single-Arm Pec Stretch]
      setup: Put one forearm on a wall at shoulder height and turn your chest away from it.
    wall-biceps-stretch:
      name: Wall Biceps Stretch
      aliases: [Biceps Stretch]
      primary: [biceps]
      secondary: [chest, front_delts]
      setup: Put one palm on a wall behind you with your arm straight and turn away from it.
    sleeper-stretch:
      name: Sleeper Stretch
      primary: [rotator_cuff, rear_delts]
      secondary: []
      setup: Lie on your side with your bottom elbow bent in front of you and ease that palm toward the floor.
    behind-the-back-shoulder-stretch:
      name: Behind-the-Back Shoulder Stretch
      aliases: [Cow Face Arms]
      primary: [rotator_cuff, triceps]
      secondary: [front_delts, lats]
      setup: Reach one hand down your back and the other up it until your fingers are close.
    standing-lat-stretch:
      name: Standing Lat Stretch
      aliases: [Lat Stretch]
      primary: [lats]
      secondary: [upper_back, obliques]
      setup: Hold a post with one hand and sit your hips back until that arm is beside your ear.

- primary: [chest]
  secondary: [front_delts]
  logging: time
  equipment: body_weight
  steps:
    - Step through until your chest is stretched, and hold.
  exercises:
    doorway-chest-stretch:
      name: Doorway Chest Stretch
      aliases: [Doorway Pec Stretch]
      setup: Put a forearm on each side of a doorway with your elbows at shoulder height.
    standing-chest-opener:
      name: Standing Chest Opener
      aliases: [Clasped-Hands Chest Stretch]
      secondary: [front_delts, biceps]
      setup: Stand tall and clasp your hands behind your back.
      steps:
        - Straighten your arms, lift them away from you and hold.
    kneeling-bench-lat-stretch:
      name: Kneeling Bench Lat Stretch
      aliases: [Prayer Stretch, Butcher's Block Stretch]
      primary: [lats]
      secondary: [triceps, upper_back]
      setup: Kneel with your elbows on a bench and your palms together.
      steps:
        - Sit your hips back, sink your chest and hold.
    puppy-pose:
      name: Puppy Pose
      primary: [lats]
      secondary: [chest, upper_back]
      setup: Start on all fours and walk your hands forward.
      steps:
        - Sink your chest toward the floor with your hips over your knees, and hold.
    upper-back-stretch:
      name: Upper Back Stretch
      aliases: [Rhomboid Stretch]
      primary: [upper_back]
      secondary: [rear_delts, traps]
      setup: Clasp your hands in front of you at chest height.
      steps:
        - Push them away, round your upper back and hold.
