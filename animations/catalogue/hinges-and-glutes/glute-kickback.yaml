- primary: [glutes]
  secondary: [hamstrings]
  logging: weight_reps
  equipment: cable
  steps:
    - Drive that leg back as far as you can without arching your lower back.
    - Bring it forward again slowly.
  exercises:
    cable-glute-kickback:
      name: Cable Glute Kickback
      aliases: [Cable Hip Extension, Standing Cable Glute Kickback]
      setup: Face a low pulley with its cuff on one ankle and lean forward on the frame.
    machine-glute-kickback:
      name: Machine Glute Kickback
      aliases: [Glute Kickback, Rear Kick Machine]
      equipment: machine
      setup: Lean on the chest pad and put one foot against the lever's plate.
    band-glute-kickback:
      name: Band Glute Kickback
      aliases: [Band Hip Extension]
      equipment: band
      setup: Face a low anchor with the band around one ankle and hold a support.
    kneeling-cable-glute-kickback:
      name: Kneeling Cable Glute Kickback
      aliases: [Cable Donkey Kick]
      setup: Face a low pulley on all fours on a bench, with the cuffed leg hanging off its side.
    standing-hip-extension:
      name: Standing Hip Extension
      aliases: [Standing Rear Leg Raise]
      logging: body_weight
      bodyWeightShare: 0.15
      equipment: body_weight
      setup: Hold a support and lift one foot just off the floor.
    quadruped-hip-extension:
      name: Quadruped Hip Extension
      aliases: [Glute Kickback on Floor, Straight-Leg Donkey Kick]
      logging: body_weight
      bodyWeightShare: 0.15
      equipment: body_weight
      setup: Start on all fours with one leg straight behind you.
      steps:
        - Lift that leg into line with your back.
        - Lower it until your toes touch the floor.

- primary: [glutes]
  secondary: [hamstrings]
  logging: weight_reps
  equipment: body_weight
  steps:
    - With the knee bent, press one foot upward until that thigh is in line with your back.
    - Lower the knee without twisting your hips.
  exercises:
    donkey-kick:
      name: Donkey Kick
      logging: body_weight
      bodyWeightShare: 0.15
      setup: Start on all fours with your knees under your hips.
    band-donkey-kick:
      name: Band Donkey Kick
      equipment: band
      setup: Start on all fours with a band running from your hands around one foot.
    dumbbell-donkey-kick:
      name: Dumbbell Donkey Kick
      equipment: dumbbell
      setup: Start on all fours and clamp a dumbbell behind one knee.
    smith-machine-donkey-kick:
      name: Smith Machine Donkey Kick
      aliases: [Smith Machine Glute Kickback]
      equipment: smith_machine
      setup: Start on all fours under the bar with the arch of one foot against it.
