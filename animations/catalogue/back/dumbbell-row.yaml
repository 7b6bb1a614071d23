- primary: [lats, upper_back]
  secondary: [biceps, rear_delts, forearms]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Pull the weight to your side without twisting your torso.
    - Lower it until your arm is straight.
  exercises:
    single-arm-dumbbell-row:
      name: Single-Arm Dumbbell Row
      aliases: [Dumbbell Row, One-Arm Dumbbell Row, Bent-Over One-Arm Dumbbell Row]
      setup: Put one hand and knee on a bench and let a dumbbell hang from your other hand.
    three-point-dumbbell-row:
      name: Three-Point Dumbbell Row
      aliases: [Tripod Row]
      setup: Stand with both feet down, one hand on a bench and a dumbbell hanging from the other.
    kroc-row:
      name: Kroc Row
      setup: Brace one hand on a rack in a split stance, chest above your hips, and hold a heavy dumbbell.
      secondary: [biceps, rear_delts, traps, forearms]
      steps:
        - Heave the weight to your ribs with a little drive from your torso.
        - Lower it until your shoulder is fully stretched.
    dead-stop-dumbbell-row:
      name: Dead-Stop Dumbbell Row
      setup: Brace one hand on a bench and grip a dumbbell that rests on the floor.
      steps:
        - Pull the weight to your side without twisting your torso.
        - Set it back on the floor after each rep.
    single-arm-kettlebell-row:
      name: Single-Arm Kettlebell Row
      aliases: [Kettlebell Row, One-Arm Kettlebell Row]
      setup: Hinge in a split stance with one forearm on your front thigh and a kettlebell hanging.
      equipment: kettlebell
    bird-dog-row:
      name: Bird Dog Row
      setup: Kneel on a bench on one hand, hold a dumbbell in the other and lift the leg opposite it.
      secondary: [biceps, rear_delts, abs, glutes, lower_back]
    single-leg-dumbbell-row:
      name: Single-Leg Dumbbell Row
      setup: Balance on one leg, hinge until your torso is level and let one dumbbell hang.
      secondary: [biceps, rear_delts, glutes, hamstrings, lower_back]

- primary: [upper_back, lats]
  secondary: [biceps, rear_delts, lower_back, forearms]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Pull your hands to your sides without lifting your torso.
    - Lower them until your arms are straight.
  exercises:
    bent-over-dumbbell-row:
      name: Bent-Over Dumbbell Row
      aliases: [Two-Arm Dumbbell Row]
      setup: Hinge forward with a flat back and let two dumbbells hang, palms facing each other.
    underhand-dumbbell-row:
      name: Underhand Dumbbell Row
      aliases: [Reverse-Grip Dumbbell Row]
      setup: Hinge forward with a flat back and let two dumbbells hang, palms forward.
    double-kettlebell-row:
      name: Double Kettlebell Row
      aliases: [Bent-Over Kettlebell Row]
      setup: Hinge forward with a flat back and let a kettlebell hang from each hand.
      equipment: kettlebell
    alternating-dumbbell-row:
      name: Alternating Dumbbell Row
      setup: Hinge forward with a flat back and let two dumbbells hang.
      steps:
        - Pull one weight to your side and lower it.
        - Repeat with the other arm, keeping your torso still.
    kettlebell-gorilla-row:
      name: Kettlebell Gorilla Row
      aliases: [Gorilla Row, Alternating Kettlebell Row]
      setup: Stand wide, hinge low and grip two kettlebells on the floor between your feet.
      equipment: kettlebell
      steps:
        - Row one bell to your side while you push down on the other.
        - Set it down and change sides.

- primary: [lats, upper_back]
  secondary: [biceps, rear_delts, abs, obliques]
  logging: weight_reps
  equipment: dumbbell
  steps:
    - Row one weight to your side without letting your hips turn.
    - Set it down and change sides.
  exercises:
    dumbbell-renegade-row:
      name: Dumbbell Renegade Row
      aliases: [Renegade Row, Plank Row]
      setup: Start in a push-up position on two dumbbells with your feet wide.
    kettlebell-renegade-row:
      name: Kettlebell Renegade Row
      setup: Start in a push-up position on the handles of two kettlebells with your feet wide.
      equipment: kettlebell
