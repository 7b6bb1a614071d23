- primary: [glutes, lower_back]
  secondary: [traps, hamstrings, lats, forearms]
  logging: weight_reps
  equipment: barbell
  steps:
    - Brace and drive your hips forward until you stand tall.
    - Push your hips back to set the bar down.
  exercises:
    barbell-rack-pull:
      name: Barbell Rack Pull
      aliases: [Rack Pull, Rack Deadlift]
      setup: Rest the bar on pins at knee height and grip it just outside your legs.
    barbell-block-pull:
      name: Barbell Block Pull
      aliases: [Block Pull, Block Deadlift]
      secondary: [traps, hamstrings, lats, forearms, quads]
      setup: Rest the plates on low blocks and grip the bar just outside your legs.
    sumo-block-pull:
      name: Sumo Block Pull
      secondary: [traps, hamstrings, lats, forearms, quads, adductors]
      setup: Rest the plates on low blocks, stand wide and grip the bar inside your legs.
