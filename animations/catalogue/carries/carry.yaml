- primary: [forearms, traps]
  secondary: [abs, obliques, glutes, upper_back]
  logging: distance
  equipment: dumbbell
  steps:
    - Walk with short, steady steps and your shoulders level.
    - Set the weight down under control at the end.
  exercises:
    dumbbell-farmers-carry:
      name: Dumbbell Farmer's Carry
      aliases: [Farmer's Walk, Farmer's Carry]
      setup: Stand tall with a heavy dumbbell in each hand at your sides.
    kettlebell-farmers-carry:
      name: Kettlebell Farmer's Carry
      aliases: [Kettlebell Farmer's Walk]
      equipment: kettlebell
      setup: Stand tall with a heavy kettlebell in each hand at your sides.
    trap-bar-carry:
      name: Trap Bar Carry
      aliases: [Trap Bar Farmer's Walk, Frame Carry]
      equipment: trap_bar
      setup: Stand inside the bar and lift it by the handles.
    dumbbell-suitcase-carry:
      name: Dumbbell Suitcase Carry
      aliases: [Suitcase Carry, Single-Arm Farmer's Walk]
      primary: [obliques, forearms]
      secondary: [traps, abs, abductors]
      setup: Stand tall with one dumbbell at your side.
    kettlebell-suitcase-carry:
      name: Kettlebell Suitcase Carry
      primary: [obliques, forearms]
      secondary: [traps, abs, abductors]
      equipment: kettlebell
      setup: Stand tall with one kettlebell at your side.
    kettlebell-front-rack-carry:
      name: Kettlebell Front Rack Carry
      aliases: [Rack Walk]
      primary: [abs, upper_back]
      secondary: [obliques, front_delts, biceps]
      equipment: kettlebell
      setup: Hold two kettlebells at your chest, resting on your forearms.
    dumbbell-overhead-carry:
      name: Dumbbell Overhead Carry
      aliases: [Overhead Carry]
      primary: [front_delts, traps]
      secondary: [triceps, abs, serratus]
      setup: Lock two dumbbells overhead with your ribs down.
    barbell-overhead-carry:
      name: Barbell Overhead Carry
      primary: [front_delts, traps]
      secondary: [triceps, abs, serratus]
      equipment: barbell
      setup: Lock a bar overhead with your ribs down.
    kettlebell-waiters-carry:
      name: Kettlebell Waiter's Carry
      aliases: [Waiter's Walk, Single-Arm Overhead Carry]
      primary: [front_delts, obliques]
      secondary: [traps, triceps, rotator_cuff]
      equipment: kettlebell
      setup: Lock one kettlebell overhead with your arm beside your ear.
    kettlebell-bottoms-up-carry:
      name: Kettlebell Bottoms-Up Carry
      primary: [forearms, rotator_cuff]
      secondary: [front_delts, obliques, serratus]
      equipment: kettlebell
      setup: Balance a kettlebell upside down in front of one shoulder.
    kettlebell-cross-body-carry:
      name: Kettlebell Cross-Body Carry
      aliases: [Offset Carry]
      primary: [obliques, front_delts]
      secondary: [forearms, traps, abs]
      equipment: kettlebell
      setup: Hold one kettlebell overhead and another at your other side.
    goblet-carry:
      name: Goblet Carry
      primary: [abs, upper_back]
      secondary: [biceps, front_delts, forearms]
      setup: Cup one end of a dumbbell at your chest.
    zercher-carry:
      name: Zercher Carry
      primary: [abs, upper_back]
      secondary: [biceps, lower_back, glutes]
      equipment: barbell
      setup: Cradle a bar in the crooks of your elbows.
    sandbag-bear-hug-carry:
      name: Sandbag Bear Hug Carry
      aliases: [Sandbag Carry]
      primary: [upper_back, lower_back]
      secondary: [abs, biceps, glutes]
      equipment: other
      setup: Wrap both arms around a sandbag and hug it to your chest.
    sandbag-shoulder-carry:
      name: Sandbag Shoulder Carry
      primary: [obliques, traps]
      secondary: [abs, lower_back, glutes]
      equipment: other
      setup: Lift a sandbag onto one shoulder and steady it with that arm.
    plate-pinch-carry:
      name: Plate Pinch Carry
      primary: [forearms]
      secondary: [traps]
      equipment: plate
      setup: Pinch a plate between the fingers and thumb of each hand.
    yoke-carry:
      name: Yoke Carry
      aliases: [Yoke Walk]
      primary: [traps, lower_back, quads]
      secondary: [abs, obliques, glutes]
      equipment: other
      setup: Set the crossbar on your upper back, hold the uprights and stand up.
    dumbbell-suitcase-march:
      name: Dumbbell Suitcase March
      primary: [obliques, hip_flexors]
      secondary: [forearms, traps, abs]
      logging: time
      setup: Stand tall with one dumbbell at your side.
      steps:
        - March slowly on the spot, lifting each knee to hip height.
        - Keep your shoulders level.
