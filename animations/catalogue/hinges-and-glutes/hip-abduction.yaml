- primary: [abductors]
  secondary: [glutes]
  logging: weight_reps
  equipment: machine
  steps:
    - Push your knees as far apart as you can.
    - Bring them back together slowly.
  exercises:
    machine-hip-abduction:
      name: Machine Hip Abduction
      aliases: [Hip Abductor, Seated Hip Abduction, Outer Thigh Machine]
      setup: Sit back in the machine with the pads against the outside of your knees.
