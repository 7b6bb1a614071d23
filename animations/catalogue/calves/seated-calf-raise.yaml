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
    dumbbell-seated-calf-raise:
      name: Dumbbell Seated Calf Raise
      equipment: dumbbell
      setup: Sit on a bench with a dumbbell on each knee and your heels off a block.
    barbell-seated-calf-raise:
      name: Barbell Seated Calf Raise
      equipment: barbell
      setup: Sit on a bench with a padded bar on your lower thighs and your heels off a block.
    smith-machine-seated-calf-raise:
      name: Smith Machine Seated Calf Raise
      equipment: smith_machine
      setup: Sit with your lower thighs under the padded bar and your heels off a block.
