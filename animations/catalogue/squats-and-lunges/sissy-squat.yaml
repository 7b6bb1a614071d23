- primary: [quads]
  secondary: [hip_flexors, abs]
  logging: body_weight
  bodyWeightShare: 0.75
  equipment: body_weight
  steps:
    - Push your knees forward and lean back in one line from knees to head.
    - Straighten your knees to rise.
  exercises:
    sissy-squat:
      name: Sissy Squat
      aliases: [Weighted Sissy Squat]
      setup: Stand on the balls of your feet and hold a support with one hand.
    sissy-squat-machine:
      name: Sissy Squat Machine
      aliases: [Bench Sissy Squat]
      secondary: [glutes, abs]
      equipment: machine
      setup: Lock your feet under the roller with your calves against the pad.
      steps:
        - Sit back and down with your torso upright.
        - Straighten your knees to stand.
    reverse-nordic-curl:
      name: Reverse Nordic Curl
      aliases: [Reverse Nordic]
      bodyWeightShare: 0.6
      setup: Kneel tall on a mat with your arms crossed on your chest.
      steps:
        - Lean back from the knees, keeping your hips straight.
        - Press your shins into the floor to come upright.
    spanish-squat:
      name: Spanish Squat
      secondary: [glutes]
      equipment: band
      setup: Face the anchor with a heavy band looped behind both knees.
      steps:
        - Sit back against the band with your shins and torso upright.
        - Straighten your knees to stand.
    hindu-squat:
      name: Hindu Squat
      secondary: [glutes, calves]
      setup: Stand hip-width with your arms reaching forward.
      steps:
        - Squat deep onto the balls of your feet as your arms sweep down and back.
        - Swing your arms forward and stand, lowering your heels.
