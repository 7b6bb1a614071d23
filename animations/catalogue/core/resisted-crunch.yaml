- primary: [abs]
  secondary: [obliques]
  logging: weight_reps
  equipment: cable
  steps:
    - Keep your hips still and round your spine to bring your ribs toward them.
    - Uncurl slowly until your abs are stretched.
  exercises:
    cable-crunch:
      name: Cable Crunch
      aliases: [Kneeling Cable Crunch, Rope Crunch]
      setup: Kneel facing a high pulley and hold the rope beside your head.
    machine-crunch:
      name: Machine Crunch
      aliases: [Ab Crunch Machine, Seated Crunch Machine]
      equipment: machine
      setup: Sit with your feet behind the rollers and hold the handles beside your head.
