- primary: [quads, glutes]
  secondary: [adductors]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Bend your hips and knees until your thighs are about level with the floor.
    - Push through your feet to stand up.
  exercises:
    bodyweight-squat:
      name: Bodyweight Squat
      aliases: [Air Squat]
      logging: body_weight
      bodyWeightShare: 0.75
      equipment: body_weight
      setup: Stand shoulder-width with your arms reaching forward.
    prisoner-squat:
      name: Prisoner Squat
      logging: body_weight
      bodyWeightShare: 0.75
      equipment: body_weight
      setup: Stand shoulder-width with your hands behind your head and your elbows wide.
    dumbbell-squat:
      name: Dumbbell Squat
      aliases: [Dumbbell Suitcase Squat]
      secondary: [adductors, forearms]
      setup: Stand hip-width with a dumbbell in each hand at your sides.
    band-squat:
      name: Band Squat
      equipment: band
      setup: Stand on a band and hold its ends at your shoulders.
    mini-band-squat:
      name: Mini Band Squat
      secondary: [adductors, abductors]
      equipment: band
      setup: Loop a band above your knees and press them out against it.
    suspension-squat:
      name: Suspension Squat
      aliases: [TRX Squat]
      logging: body_weight
      bodyWeightShare: 0.65
      equipment: suspension
      setup: Face the anchor and hold the handles with the straps taut.
    plate-counterbalance-squat:
      name: Plate Counterbalance Squat
      aliases: [Plate Squat]
      secondary: [adductors, front_delts]
      equipment: plate
      setup: Hold a plate straight out in front of your chest.
    machine-belt-squat:
      name: Machine Belt Squat
      aliases: [Belt Squat]
      equipment: machine
      setup: Hook the belt around your hips, stand on the platform and hold the rail lightly.
    cable-belt-squat:
      name: Cable Belt Squat
      equipment: cable
      setup: Clip a dip belt to a low pulley and step back until the cable is taut.
    landmine-belt-squat:
      name: Landmine Belt Squat
      equipment: landmine
      setup: Stand over the loaded end of the bar and hang it from a dip belt.
    barbell-hack-squat:
      name: Barbell Hack Squat
      aliases: [Behind-the-Back Deadlift]
      secondary: [adductors, hamstrings, forearms, traps]
      equipment: barbell
      setup: Hold the bar behind your legs with straight arms.
    landmine-hack-squat:
      name: Landmine Hack Squat
      primary: [quads]
      secondary: [glutes, adductors]
      equipment: landmine
      setup: Face away from the landmine and lean back with the end of the bar on one shoulder.
    smith-machine-hack-squat:
      name: Smith Machine Hack Squat
      aliases: [Feet-Forward Smith Machine Squat]
      primary: [quads]
      secondary: [glutes]
      equipment: smith_machine
      setup: Lean your upper back into the bar and walk your feet well ahead of it.
