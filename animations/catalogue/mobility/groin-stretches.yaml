- primary: [adductors]
  secondary: []
  logging: time
  equipment: body_weight
  steps:
    - Hold a mild stretch and breathe slowly.
    - Ease out of it gently.
  exercises:
    butterfly-stretch:
      name: Butterfly Stretch
      aliases: [Seated Groin Stretch]
      setup: Sit tall with your soles together and let your knees sink outward.
    frog-stretch:
      name: Frog Stretch
      aliases: [Frog Pose]
      setup: Rest on your forearms with your knees wide and ease your hips back.
    deep-squat-hold:
      name: Deep Squat Hold
      aliases: [Yogi Squat, Prying Squat]
      primary: [adductors, glutes]
      secondary: [calves, quads]
      setup: Squat all the way down with your heels flat and press your knees out with your elbows.
    happy-baby:
      name: Happy Baby
      secondary: [glutes, hamstrings, lower_back]
      setup: Lie on your back, hold your feet and draw your knees down beside your ribs.
    pancake-stretch:
      name: Pancake Stretch
      aliases: [Seated Straddle Stretch]
      primary: [adductors, hamstrings]
      secondary: [lower_back]
      setup: Sit with your straight legs wide and fold forward from the hips.
    middle-split:
      name: Middle Split
      aliases: [Side Split]
      secondary: [hamstrings]
      setup: Put your hands on the floor and slide your straight legs out to the sides.
    adductor-rock-back:
      name: Adductor Rock-Back
      secondary: [hamstrings, glutes]
      setup: Start on all fours with one leg straight out to the side.
      steps:
        - Rock your hips back toward your heel with a flat back.
        - Rock forward again.
