- primary: [quads, calves]
  secondary: [glutes, hamstrings]
  logging: time
  equipment: body_weight
  steps:
    - Jump your feet wide as your arms swing overhead.
    - Jump back to the start.
  exercises:
    jumping-jack:
      name: Jumping Jack
      primary: [calves, abductors]
      secondary: [side_delts, quads, adductors]
      setup: Stand with your feet together and your arms at your sides.
    high-knees:
      name: High Knees
      primary: [hip_flexors, calves]
      secondary: [quads, abs]
      setup: Stand tall with your elbows bent.
      steps:
        - Run on the spot, lifting each knee to hip height.
    butt-kicks:
      name: Butt Kicks
      aliases: [Heel Flicks]
      primary: [hamstrings]
      secondary: [calves, quads]
      setup: Stand tall with your elbows bent.
      steps:
        - Run on the spot, flicking each heel up to your glutes.
    a-skip:
      name: A-Skip
      aliases: [High Knee Skip]
      primary: [hip_flexors, calves]
      secondary: [quads, glutes]
      setup: Stand tall on the balls of your feet.
      steps:
        - Skip forward, driving one knee to hip height.
        - Strike the floor under your hips and change legs.
    lateral-shuffle:
      name: Lateral Shuffle
      aliases: [Side Shuffle]
      primary: [quads, abductors]
      secondary: [glutes, adductors, calves]
      setup: Sink into a quarter squat with your feet wide.
      steps:
        - Shuffle quickly sideways without crossing your feet.
        - Stay low and shuffle back.
    carioca:
      name: Carioca
      aliases: [Grapevine]
      primary: [abductors, adductors]
      secondary: [calves, obliques]
      setup: Stand with soft knees and your arms out.
      steps:
        - Travel sideways, crossing your trailing foot in front and then behind.
        - Let your hips turn while your shoulders stay square.
    fast-feet:
      name: Fast Feet
      aliases: [Quick Feet]
      setup: Sink into a quarter squat on the balls of your feet.
      steps:
        - Patter your feet on the spot as fast as you can.
    agility-ladder-run:
      name: Agility Ladder Run
      aliases: [Ladder Drill]
      secondary: [hip_flexors, glutes]
      equipment: other
      setup: Stand at one end of a ladder laid on the floor.
      steps:
        - Run through it with quick steps, putting both feet in each square.
    shadow-boxing:
      name: Shadow Boxing
      primary: [front_delts, obliques]
      secondary: [triceps, chest, calves]
      setup: Stand with one foot forward and your fists by your chin.
      steps:
        - Throw punches at the air, turning your hips into each one.
        - Bring each hand straight back to your chin.
    heavy-bag-boxing:
      name: Heavy Bag Boxing
      aliases: [Boxing, Punching Bag]
      primary: [front_delts, obliques]
      secondary: [triceps, chest, calves]
      equipment: other
      setup: Stand an arm's length from the bag with your gloves by your chin.
      steps:
        - Punch it with straight wrists, turning your hips into each blow.
        - Bring each hand straight back to your chin.
