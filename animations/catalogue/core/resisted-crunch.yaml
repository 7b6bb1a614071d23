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
    standing-cable-crunch:
      name: Standing Cable Crunch
      setup: Stand with your back to a high pulley and hold the rope beside your ears.
    seated-cable-crunch:
      name: Seated Cable Crunch
      setup: Sit on a bench with your back to a high pulley and hold the rope beside your ears.
    kneeling-band-crunch:
      name: Kneeling Band Crunch
      aliases: [Band Crunch]
      equipment: band
      setup: Kneel facing a high anchor and hold the band beside your head.
    ab-coaster:
      name: Ab Coaster
      secondary: [obliques, hip_flexors]
      equipment: machine
      setup: Kneel on the carriage with your forearms on the pads and hold the handles.
      steps:
        - Pull your knees up the track by curling your hips.
        - Let the carriage down slowly.
