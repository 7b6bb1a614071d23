- primary: [lats, biceps]
  secondary: [forearms, upper_back, abs]
  logging: body_weight
  bodyWeightShare: 1
  equipment: other
  steps:
    - Pull yourself up hand over hand.
    - Come down the same way without sliding.
  exercises:
    legless-rope-climb:
      name: Legless Rope Climb
      setup: Grip a climbing rope overhead and let your legs hang free.
    rope-climb:
      name: Rope Climb
      setup: Grip a climbing rope overhead, lift your knees and clamp the rope between your feet.
      secondary: [forearms, upper_back, abs, quads]
      steps:
        - Stand up on the rope and reach higher, then lift your knees and clamp again.
        - Come down hand under hand without sliding.
    rope-pull-to-stand:
      name: Rope Pull to Stand
      aliases: [Lying Rope Climb]
      setup: Lie on your back under a climbing rope with your heels planted and grip it.
      bodyWeightShare: 0.6
      steps:
        - Keep your body straight and pull hand over hand until you are standing.
        - Lower yourself the same way.
    pegboard-climb:
      name: Pegboard Climb
      setup: Hang from two pegs in a pegboard with your elbows bent.
      steps:
        - Hold yourself on one arm as you move the other peg up a hole.
        - Keep changing arms to the top, then climb back down.
