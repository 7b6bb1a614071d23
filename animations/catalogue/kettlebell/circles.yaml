- primary: [obliques, abs]
  secondary: [forearms, front_delts]
  logging: weight_reps
  equipment: kettlebell
  steps:
    - Circle it closely around your head with your ribs down.
    - Change direction each time.
  exercises:
    kettlebell-halo:
      name: Kettlebell Halo
      aliases: [Halo]
      primary: [front_delts, side_delts]
      secondary: [traps, triceps, rotator_cuff, abs]
      setup: Hold a kettlebell upside down by the horns in front of your chin.
    kettlebell-around-the-world:
      name: Kettlebell Around the World
      aliases: [Kettlebell Slingshot, Around-the-Body Pass]
      setup: Stand tall and let a kettlebell hang from one hand.
      steps:
        - Pass it from hand to hand around your hips.
        - Keep your torso still and circle both ways.
    kettlebell-figure-eight:
      name: Kettlebell Figure Eight
      aliases: [Kettlebell Figure 8]
      secondary: [glutes, quads, lower_back, forearms]
      setup: Stand wide in a half squat with a kettlebell in one hand.
      steps:
        - Pass it back between your legs to your other hand.
        - Bring it around the outside of that leg and pass it through again.
