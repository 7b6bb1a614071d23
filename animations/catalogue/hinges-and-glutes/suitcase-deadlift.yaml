- primary: [glutes, quads, obliques]
  secondary: [hamstrings, lower_back, traps, forearms]
  logging: weight_reps
  equipment: kettlebell
  steps:
    - Stand up with your shoulders level, without leaning to either side.
    - Bend your hips and knees to lower the weight beside your foot.
  exercises:
    kettlebell-suitcase-deadlift:
      name: Kettlebell Suitcase Deadlift
      aliases: [Suitcase Deadlift]
      setup: Set one kettlebell outside one foot and crouch with a flat back to grip it.
    dumbbell-suitcase-deadlift:
      name: Dumbbell Suitcase Deadlift
      equipment: dumbbell
      setup: Crouch with a flat back and hold one dumbbell outside one ankle.
    barbell-suitcase-deadlift:
      name: Barbell Suitcase Deadlift
      equipment: barbell
      setup: Stand side-on to a barbell and crouch to grip its middle with one hand.
