- primary: [abs, lats]
  secondary: [front_delts, triceps, glutes]
  logging: weight_reps
  equipment: medicine_ball
  steps:
    - Throw it down hard in front of your feet.
    - Squat to pick it up.
  exercises:
    medicine-ball-slam:
      name: Medicine Ball Slam
      aliases: [Ball Slam, Overhead Slam]
      setup: Stand shoulder-width and lift a slam ball overhead.
    medicine-ball-rotational-slam:
      name: Medicine Ball Rotational Slam
      aliases: [Rainbow Slam, Side Slam]
      primary: [obliques, abs]
      secondary: [lats, front_delts]
      setup: Stand shoulder-width with a slam ball at one hip.
      steps:
        - Arc it overhead and slam it outside your other foot.
        - Pick it up and go the other way.
    wall-ball:
      name: Wall Ball
      aliases: [Wall Ball Shot]
      primary: [quads, glutes, front_delts]
      secondary: [triceps, chest, abs]
      setup: Face a wall and hold a ball under your chin.
      steps:
        - Squat deep, then stand fast and throw the ball at a high target.
        - Catch it and sink into the next squat.
    medicine-ball-chest-pass:
      name: Medicine Ball Chest Pass
      aliases: [Medicine Ball Chest Throw]
      primary: [chest]
      secondary: [triceps, front_delts]
      setup: Face a wall and hold a ball at your chest.
      steps:
        - Push the ball at the wall as hard as you can.
        - Catch it with soft arms.
    supine-medicine-ball-chest-throw:
      name: Supine Medicine Ball Chest Throw
      aliases: [Lying Chest Pass]
      primary: [chest]
      secondary: [triceps, front_delts]
      setup: Lie on your back with your knees bent and a ball at your chest.
      steps:
        - Throw it straight up.
        - Catch it and lower it to your chest.
    medicine-ball-overhead-throw:
      name: Medicine Ball Overhead Throw
      aliases: [Soccer Throw]
      secondary: [triceps, chest]
      setup: Face a wall in a short stride and hold a ball behind your head.
      steps:
        - Throw it forward with both hands.
        - Collect it after the bounce.
    medicine-ball-rotational-throw:
      name: Medicine Ball Rotational Throw
      aliases: [Medicine Ball Side Toss]
      primary: [obliques]
      secondary: [abs, glutes, front_delts]
      setup: Stand side-on to a wall with a ball at your farther hip.
      steps:
        - Turn your hips and sling the ball at the wall.
        - Catch it and wind up again.
    medicine-ball-shot-put-throw:
      name: Medicine Ball Shot Put Throw
      primary: [chest, obliques]
      secondary: [triceps, front_delts, glutes]
      setup: Stand side-on to a wall with a ball at your farther shoulder.
      steps:
        - Turn your hips and punch the ball at the wall with that arm.
        - Collect it after the bounce.
    medicine-ball-scoop-toss:
      name: Medicine Ball Scoop Toss
      aliases: [Granny Toss]
      primary: [glutes, hamstrings]
      secondary: [quads, front_delts, lower_back]
      setup: Squat with a ball hanging between your knees.
      steps:
        - Drive your hips forward and throw it underhand, up and ahead.
    medicine-ball-backward-throw:
      name: Medicine Ball Backward Throw
      aliases: [Reverse Scoop Toss]
      primary: [glutes, hamstrings]
      secondary: [quads, front_delts, lower_back, traps]
      setup: Squat with a ball between your knees and open space behind you.
      steps:
        - Stand explosively and throw it back over your head.
    medicine-ball-sit-up-throw:
      name: Medicine Ball Sit-Up Throw
      primary: [abs]
      secondary: [hip_flexors, lats, triceps]
      setup: Lie with your knees bent, feet toward a wall and a ball overhead.
      steps:
        - Sit up and throw the ball at the wall.
        - Catch it and roll back down.
    sandbag-over-shoulder:
      name: Sandbag Over Shoulder
      aliases: [Sandbag Shoulder Toss]
      primary: [glutes, hamstrings]
      secondary: [quads, lower_back, upper_back, biceps]
      equipment: other
      setup: Straddle a sandbag and work your hands under it.
      steps:
        - Lift it to your lap and wrap your arms around it.
        - Stand explosively and tip it over one shoulder.
