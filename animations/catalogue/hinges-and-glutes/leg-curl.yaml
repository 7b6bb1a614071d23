- primary: [hamstrings]
  secondary: [calves]
  logging: weight_reps
  equipment: machine
  steps:
    - Curl your heels toward your glutes without lifting your hips.
    - Straighten your legs under control.
  exercises:
    lying-leg-curl:
      name: Lying Leg Curl
      aliases: [Prone Leg Curl, Lying Hamstring Curl]
      setup: Lie face down with your knees in line with the pivot and the pad above your heels.
    dumbbell-leg-curl:
      name: Dumbbell Leg Curl
      aliases: [Dumbbell Hamstring Curl]
      equipment: dumbbell
      setup: Lie face down on a bench and clamp a dumbbell between your feet.
    lying-band-leg-curl:
      name: Lying Band Leg Curl
      aliases: [Band Hamstring Curl]
      equipment: band
      setup: Lie face down with a band running from your ankles to a low anchor behind you.
    lying-cable-leg-curl:
      name: Lying Cable Leg Curl
      equipment: cable
      setup: Lie face down with your feet toward a low pulley and its cuffs on your ankles.

- primary: [hamstrings]
  secondary: [calves]
  logging: weight_reps
  equipment: machine
  steps:
    - Bend your knees to pull your heels under the seat.
    - Let your legs straighten under control.
  exercises:
    seated-leg-curl:
      name: Seated Leg Curl
      aliases: [Seated Hamstring Curl]
      setup: Sit with the thigh pad snug and the backs of your ankles on the roller.
    seated-band-leg-curl:
      name: Seated Band Leg Curl
      equipment: band
      setup: Sit on a bench facing a low anchor with your legs out and the band behind your ankles.
    seated-single-leg-curl:
      name: Seated Single-Leg Curl
      setup: Sit with the thigh pad snug and the back of one ankle on the roller.
      steps:
        - Bend that knee to pull your heel under the seat.
        - Let the leg straighten under control.

- primary: [hamstrings]
  secondary: [calves]
  logging: weight_reps
  equipment: machine
  steps:
    - Curl that heel toward your glutes, keeping your thigh still.
    - Straighten the leg under control.
  exercises:
    standing-leg-curl:
      name: Standing Leg Curl
      aliases: [Standing Hamstring Curl]
      setup: Stand with one thigh against the pad and the roller behind that ankle.
    lying-single-leg-curl:
      name: Lying Single-Leg Curl
      setup: Lie face down in the machine with the pad above one heel.
    kneeling-leg-curl:
      name: Kneeling Leg Curl
      setup: Rest one knee and your forearms on the pads, with the roller behind your other ankle.
    standing-cable-leg-curl:
      name: Standing Cable Leg Curl
      aliases: [Cable Hamstring Curl]
      equipment: cable
      setup: Face a low pulley with its cuff on one ankle and hold the frame.
    standing-band-leg-curl:
      name: Standing Band Leg Curl
      equipment: band
      setup: Face a low anchor with the band behind one ankle and hold a support.
