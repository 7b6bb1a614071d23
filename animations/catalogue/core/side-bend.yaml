- primary: [obliques]
  secondary: [lower_back, abs]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Bend sideways toward that hand without leaning forward.
    - Pull yourself upright with the other side of your waist.
  exercises:
    dumbbell-side-bend:
      name: Dumbbell Side Bend
      aliases: [Side Bend]
      setup: Stand tall with a dumbbell in one hand at your side.
    cable-side-bend:
      name: Cable Side Bend
      equipment: cable
      setup: Stand side-on to a low pulley with the handle in your nearer hand.
    kettlebell-side-bend:
      name: Kettlebell Side Bend
      equipment: kettlebell
      setup: Stand tall with a kettlebell in one hand at your side.
    band-side-bend:
      name: Band Side Bend
      equipment: band
      setup: Stand on a band and hold it taut in one hand at your side.
    45-degree-side-bend:
      name: 45-Degree Side Bend
      aliases: [Roman Chair Side Bend]
      logging: body_weight
      bodyWeightShare: 0.45
      equipment: body_weight
      setup: Lie side-on in a back extension bench with your hip on the pad and your feet locked.
      steps:
        - Lower your torso sideways toward the floor.
        - Lift it back into line with your legs.
