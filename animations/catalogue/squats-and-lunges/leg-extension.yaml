- primary: [quads]
  secondary: []
  logging: weight_reps
  equipment: machine
  steps:
    - Straighten your knees fully, keeping your thighs on the seat.
    - Lower your feet under control.
  exercises:
    machine-leg-extension:
      name: Machine Leg Extension
      aliases: [Leg Extension, Quad Extension]
      setup: Sit with your knees in line with the pivot and the pad just above your ankles.
    single-leg-extension:
      name: Single-Leg Extension
      aliases: [One-Leg Extension]
      setup: Sit in the machine with the pad just above one ankle.
      steps:
        - Straighten that knee fully, keeping your thigh on the seat.
        - Lower your foot under control.
    dumbbell-leg-extension:
      name: Dumbbell Leg Extension
      equipment: dumbbell
      setup: Sit on the end of a bench and clamp a dumbbell between your feet.
    band-leg-extension:
      name: Band Leg Extension
      equipment: band
      setup: Sit on a bench with a band running from low behind you to your ankles.
    standing-cable-leg-extension:
      name: Standing Cable Leg Extension
      aliases: [Cable Leg Extension]
      secondary: [hip_flexors]
      equipment: cable
      setup: Face away from a low pulley, cuff one ankle and lift that knee in front of you.
      steps:
        - Straighten the knee without dropping your thigh.
        - Bend it again slowly.
    band-terminal-knee-extension:
      name: Band Terminal Knee Extension
      aliases: [TKE]
      equipment: band
      setup: Face the anchor with a band looped behind one slightly bent knee.
      steps:
        - Straighten that knee against the band, keeping your heel down.
        - Let it bend a little again.
