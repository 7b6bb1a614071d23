- primary: [triceps]
  secondary: []
  logging: weight_reps
  equipment: machine
  steps:
    - Push the handles until your arms are straight.
    - Let your elbows bend slowly, keeping your upper arms still.
  exercises:
    machine-triceps-extension:
      name: Machine Triceps Extension
      aliases: [Machine Arm Extension]
      setup: Sit with your upper arms on the pad and your elbows in line with the pivot.
    overhead-machine-triceps-extension:
      name: Overhead Machine Triceps Extension
      setup: Sit with your back on the pad and take the handles behind your head, elbows pointing up.
