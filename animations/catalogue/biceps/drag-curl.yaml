- primary: [biceps]
  secondary: [forearms, rear_delts]
  logging: weight_reps
  equipment: barbell
  steps:
    - Draw your elbows back and slide your hands up your body to your lower chest.
    - Lower them along the same line.
  exercises:
    barbell-drag-curl:
      name: Barbell Drag Curl
      aliases: [Drag Curl]
      setup: Stand with the bar against your thighs in an underhand grip.
    dumbbell-drag-curl:
      name: Dumbbell Drag Curl
      setup: Stand with the dumbbells against your thighs, palms forward.
      equipment: dumbbell
    smith-machine-drag-curl:
      name: Smith Machine Drag Curl
      aliases: [Smith Machine Bicep Curl]
      setup: Stand with your thighs against the bar, grip it underhand and unhook it.
      equipment: smith_machine
