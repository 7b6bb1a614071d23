- primary: [abs]
  secondary: [obliques, front_delts, glutes]
  logging: body_weight
  bodyWeightShare: 0.3
  equipment: body_weight
  steps:
    - Touch one hand to the opposite shoulder without rocking your hips.
    - Put it down and change hands.
  exercises:
    plank-shoulder-tap:
      name: Plank Shoulder Tap
      aliases: [Shoulder Tap]
      primary: [abs, obliques]
      secondary: [front_delts, glutes]
      setup: Hold a plank on your hands with your feet apart.
    plank-up-down:
      name: Plank Up-Down
      aliases: [Plank to Push-Up, Commando Plank]
      secondary: [obliques, triceps, chest, front_delts]
      bodyWeightShare: 0.5
      setup: Hold a plank on your forearms.
      steps:
        - Press up onto one hand and then the other.
        - Return to your forearms one arm at a time.
    plank-jack:
      name: Plank Jack
      secondary: [obliques, abductors, front_delts]
      setup: Hold a plank on your hands with your feet together.
      steps:
        - Hop your feet wide, keeping your hips level.
        - Hop them back together.
    plank-hip-dip:
      name: Plank Hip Dip
      aliases: [Plank Twist]
      primary: [obliques]
      secondary: [abs, front_delts]
      setup: Hold a plank on your forearms.
      steps:
        - Turn your hips to lower one toward the floor.
        - Arc them over to the other side.
    plank-reach:
      name: Plank Reach
      primary: [abs, obliques]
      secondary: [front_delts, glutes]
      setup: Hold a plank on your forearms with your feet apart.
      steps:
        - Reach one arm straight ahead without shifting your hips.
        - Put it down and change arms.
    spiderman-plank:
      name: Spiderman Plank
      aliases: [Plank Knee to Elbow]
      primary: [abs, obliques]
      secondary: [hip_flexors, front_delts]
      setup: Hold a plank on your hands.
      steps:
        - Bring one knee out to the side and up to the elbow on that side.
        - Step back and change legs.
    lateral-plank-walk:
      name: Lateral Plank Walk
      setup: Hold a plank on your hands.
      steps:
        - Step one hand and foot to the side, then follow with the others.
        - Take a few steps each way with your hips level.
    dumbbell-plank-pull-through:
      name: Dumbbell Plank Pull-Through
      aliases: [Plank Drag]
      logging: weight_reps
      bodyWeightShare: 0
      equipment: dumbbell
      primary: [abs, obliques]
      secondary: [front_delts, glutes, lats]
      setup: Hold a plank on your hands with a dumbbell just behind one wrist.
      steps:
        - Reach under with the other hand and drag the dumbbell across.
        - Change hands, keeping your hips level.
    body-saw:
      name: Body Saw
      aliases: [Slider Body Saw]
      secondary: [obliques, lats, front_delts]
      equipment: other
      setup: Hold a plank on your forearms with your toes on sliders.
      steps:
        - Push your whole body backward without letting your hips sag.
        - Pull forward until your shoulders are over your elbows.
    suspension-body-saw:
      name: Suspension Body Saw
      aliases: [TRX Body Saw]
      secondary: [obliques, lats, front_delts]
      equipment: suspension
      setup: Hold a plank on your forearms with your feet in the cradles.
      steps:
        - Push your whole body backward without letting your hips sag.
        - Pull forward until your shoulders are over your elbows.
