- primary: [calves]
  secondary: []
  logging: weight_reps
  equipment: machine
  steps:
    - Push through the balls of your feet to lift your heels high.
    - Lower your heels into a full stretch.
  exercises:
    machine-seated-calf-raise:
      name: Machine Seated Calf Raise
      aliases: [Seated Calf Raise, Plate-Loaded Seated Calf Raise]
      setup: Sit with the pads on your lower thighs and your heels off the step.
