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
