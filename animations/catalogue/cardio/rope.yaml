- primary: [calves]
  secondary: [quads, forearms, side_delts]
  logging: time
  equipment: other
  steps:
    - Turn the rope from your wrists.
    - Hop just high enough to clear it, landing on the balls of your feet.
  exercises:
    jump-rope:
      name: Jump Rope
      aliases: [Skipping, Single-Under]
      setup: Hold the handles at hip height with the rope behind your heels.
    double-under:
      name: Double-Under
      aliases: [Jump Rope Double-Under]
      logging: body_weight
      bodyWeightShare: 0.3
      setup: Hold the handles at hip height with the rope behind your heels.
      steps:
        - Jump a little higher than usual with your legs long.
        - Spin the rope under your feet twice before you land.

- primary: [front_delts]
  secondary: [forearms, biceps, abs, upper_back]
  logging: time
  equipment: other
  steps:
    - Whip your arms up and down in turn, sending waves to the anchor.
  exercises:
    battle-rope-waves:
      name: Battle Rope Waves
      aliases: [Battle Ropes, Alternating Waves]
      setup: Hold one end of the rope in each hand and sink into a quarter squat.
    battle-rope-double-waves:
      name: Battle Rope Double Waves
      setup: Hold one end of the rope in each hand and sink into a quarter squat.
      steps:
        - Whip both arms up and down together in a quick rhythm.
    battle-rope-slams:
      name: Battle Rope Slams
      primary: [front_delts, lats, abs]
      secondary: [forearms, glutes, quads]
      setup: Hold one end of the rope in each hand and stand shoulder-width.
      steps:
        - Lift both ends overhead.
        - Slam them down as you drop into a squat.
