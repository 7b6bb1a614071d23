- primary: [quads, calves]
  secondary: [glutes, hamstrings]
  logging: distance
  equipment: body_weight
  steps:
    - Walk at a steady pace, rolling from heel to toe.
    - Stay tall and let your arms swing.
  exercises:
    walking:
      name: Walking
      aliases: [Walk]
      setup: Look ahead and relax your shoulders.
    treadmill-walking:
      name: Treadmill Walking
      aliases: [Treadmill Walk]
      equipment: cardio_machine
      setup: Step onto the belt and set a walking speed.
    incline-treadmill-walking:
      name: Incline Treadmill Walking
      aliases: [Incline Walk]
      primary: [glutes, calves]
      secondary: [quads, hamstrings]
      equipment: cardio_machine
      setup: Raise the deck to a steep slope and let go of the rails.
    hiking:
      name: Hiking
      aliases: [Hike]
      primary: [quads, glutes]
      secondary: [calves, hamstrings]
      setup: Face up the trail and lean slightly into the slope.
      steps:
        - Walk at a pace that you can keep up.
        - Shorten your steps where it is steep.
    rucking:
      name: Rucking
      aliases: [Ruck March]
      secondary: [glutes, hamstrings, traps, lower_back]
      setup: Strap a weighted pack high and snug on your back.
