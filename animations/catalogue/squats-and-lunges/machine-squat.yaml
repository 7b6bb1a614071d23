- primary: [quads]
  secondary: [glutes, adductors]
  logging: weight_reps
  equipment: machine
  steps:
    - Bend your knees as far as you can with your back on the pad and your heels down.
    - Push the platform until your legs are almost straight.
  exercises:
    machine-hack-squat:
      name: Machine Hack Squat
      aliases: [Hack Squat]
      setup: Lean back on the sled with your shoulders under the pads and your feet mid-platform.
    pendulum-squat:
      name: Pendulum Squat
      setup: Set your shoulders under the pads of the swinging arm and your feet mid-platform.
