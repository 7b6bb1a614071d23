- primary: [hamstrings, glutes]
  secondary: [abductors, lower_back]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Hinge forward as your free leg reaches straight back, keeping your hips level.
    - Squeeze the glute of your standing leg to come upright.
  exercises:
    dumbbell-single-leg-romanian-deadlift:
      name: Dumbbell Single-Leg Romanian Deadlift
      aliases: [Single-Leg RDL, Dumbbell Single-Leg Deadlift]
      setup: Hold dumbbells in front of your thighs and stand on one slightly bent leg.
    barbell-single-leg-romanian-deadlift:
      name: Barbell Single-Leg Romanian Deadlift
      aliases: [Barbell Single-Leg Deadlift]
      equipment: barbell
      setup: Hold the bar at your thighs and stand on one slightly bent leg.
    kettlebell-single-leg-romanian-deadlift:
      name: Kettlebell Single-Leg Romanian Deadlift
      aliases: [Kettlebell Single-Leg Deadlift]
      equipment: kettlebell
      setup: Stand on one slightly bent leg with a kettlebell in the opposite hand.
    bodyweight-single-leg-romanian-deadlift:
      name: Bodyweight Single-Leg Romanian Deadlift
      aliases: [Single-Leg Hip Hinge]
      logging: body_weight
      bodyWeightShare: 0.6
      equipment: body_weight
      setup: Stand on one slightly bent leg with your arms hanging.
    cable-single-leg-romanian-deadlift:
      name: Cable Single-Leg Romanian Deadlift
      equipment: cable
      setup: Face a low pulley on one leg with the handle in the opposite hand.
    landmine-single-leg-romanian-deadlift:
      name: Landmine Single-Leg Romanian Deadlift
      equipment: landmine
      setup: Stand on one leg with the end of the bar in the opposite hand.
