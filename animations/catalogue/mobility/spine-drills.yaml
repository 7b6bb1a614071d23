- primary: [upper_back]
  secondary: [obliques, lower_back]
  logging: time
  equipment: body_weight
  steps:
    - Breathe out and round your whole back.
    - Breathe in, let it arch and lift your chest.
  exercises:
    cat-cow:
      name: Cat-Cow
      aliases: [Cat-Camel]
      primary: [lower_back, upper_back]
      secondary: [abs, neck]
      setup: Start on all fours with your hands under your shoulders.
    thread-the-needle:
      name: Thread the Needle
      secondary: [obliques, rear_delts]
      setup: Start on all fours with your hips over your knees.
      steps:
        - Slide one arm under the other until that shoulder meets the floor.
        - Draw it out and reach it to the ceiling.
    open-book:
      name: Open Book
      aliases: [Side-Lying Thoracic Rotation]
      secondary: [obliques, chest]
      setup: Lie on your side with your knees bent and your arms together in front of you.
      steps:
        - Sweep your top arm over to the floor behind you, keeping your knees together.
        - Bring it back slowly.
    quadruped-thoracic-rotation:
      name: Quadruped Thoracic Rotation
      aliases: [T-Spine Rotation]
      setup: Start on all fours with one hand behind your head.
      steps:
        - Turn that elbow down toward your other arm.
        - Turn it up to the ceiling, keeping your hips still.
    jefferson-curl:
      name: Jefferson Curl
      primary: [lower_back, hamstrings]
      secondary: [glutes, upper_back]
      logging: weight_reps
      equipment: dumbbell
      setup: Stand on a box with straight legs and hold a light dumbbell in both hands.
      steps:
        - Tuck your chin and roll down slowly, one part of your spine at a time.
        - Uncurl from the bottom up.
    pelvic-tilt:
      name: Pelvic Tilt
      aliases: [Posterior Pelvic Tilt]
      primary: [abs]
      secondary: [lower_back, glutes]
      setup: Lie on your back with your knees bent and your feet flat.
      steps:
        - Tip your pelvis to press your lower back into the floor.
        - Let it arch gently again.
    lower-trunk-rotation:
      name: Lower Trunk Rotation
      aliases: [Knee Rolls]
      primary: [lower_back, obliques]
      secondary: [glutes]
      setup: Lie on your back with your knees bent, feet down and arms wide.
      steps:
        - Let both knees roll slowly to one side, then the other.
    scorpion-stretch:
      name: Scorpion Stretch
      primary: [hip_flexors, obliques]
      secondary: [lower_back, chest]
      setup: Lie face down with your arms wide.
      steps:
        - Bend one knee and reach that foot over toward the opposite hand.
        - Roll back and change sides.
    dowel-hip-hinge:
      name: Dowel Hip Hinge
      aliases: [Hip Hinge Drill]
      primary: [hamstrings, glutes]
      secondary: [lower_back]
      equipment: other
      setup: Hold a stick along your spine, touching your head, upper back and tailbone.
      steps:
        - Push your hips back without losing any of the three contacts.
        - Stand tall again.
