- primary: [traps, rear_delts]
  secondary: [upper_back, rotator_cuff]
  logging: body_weight
  bodyWeightShare: 0.05
  equipment: body_weight
  steps:
    - Lift your arms off the floor, keeping your forehead down.
    - Lower them slowly.
  exercises:
    prone-y-raise:
      name: Prone Y Raise
      aliases: [Floor Y Raise]
      setup: Lie face down with your arms overhead in a Y, thumbs up.
    prone-t-raise:
      name: Prone T Raise
      aliases: [Floor T Raise]
      setup: Lie face down with your arms straight out to the sides, thumbs up.
      primary: [rear_delts, upper_back]
      secondary: [traps, rotator_cuff]
    prone-w-raise:
      name: Prone W Raise
      aliases: [Floor W Raise]
      setup: Lie face down with your elbows bent by your ribs, so your arms form a W.
      primary: [rear_delts, upper_back]
      secondary: [traps, rotator_cuff]
    prone-i-raise:
      name: Prone I Raise
      aliases: [Floor I Raise]
      setup: Lie face down with your arms straight overhead beside your ears, thumbs up.
    prone-y-t-w-raise:
      name: Prone Y-T-W Raise
      aliases: [YTW]
      setup: Lie face down with your arms overhead in a Y, thumbs up.
      steps:
        - Lift and lower your arms in the Y, then straight out to the sides in a T.
        - Bend your elbows into a W and lift them once more.
    reverse-snow-angel:
      name: Reverse Snow Angel
      aliases: [Prone Snow Angel]
      setup: Lie face down with your arms by your hips, held just off the floor.
      steps:
        - Sweep your straight arms out and around until they are overhead.
        - Sweep them back without touching the floor.
