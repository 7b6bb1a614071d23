- primary: [quads, glutes, traps]
  secondary: [hamstrings, lower_back, front_delts, side_delts, calves]
  logging: weight_reps
  equipment: barbell
  steps:
    - Drive up hard with your legs and hips, keeping the bar close.
    - Pull under it and catch it overhead on locked arms in a full squat.
    - Stand up with the bar overhead.
  exercises:
    barbell-snatch:
      name: Barbell Snatch
      aliases: [Snatch, Squat Snatch, Full Snatch]
      setup: Crouch with a flat back and take a very wide grip on the bar on the floor.
    hang-snatch:
      name: Hang Snatch
      aliases: [Hang Squat Snatch]
      setup: Hold the bar with a very wide grip and hinge until it is just above your knees.
    high-hang-snatch:
      name: High Hang Snatch
      aliases: [Hip Snatch]
      setup: Hold the bar at your hips with a very wide grip and dip with your torso upright.
    low-hang-snatch:
      name: Low Hang Snatch
      aliases: [Below-the-Knee Hang Snatch]
      setup: Hold the bar with a very wide grip and lower it to just below your knees.
    block-snatch:
      name: Block Snatch
      aliases: [Snatch from Blocks]
      setup: Rest the bar on blocks at knee height and take a very wide grip.
    deficit-snatch:
      name: Deficit Snatch
      aliases: [Snatch on Riser]
      setup: Stand on a low platform and take a very wide grip on the bar on the floor.
    tall-snatch:
      name: Tall Snatch
      primary: [traps, quads]
      secondary: [glutes, front_delts, side_delts, triceps]
      setup: Stand tall with the bar at your hips in a very wide grip.
      steps:
        - Without a leg drive, pull your elbows up and drop under the bar.
        - Catch it overhead in a full squat and stand.
    split-snatch:
      name: Split Snatch
      setup: Crouch with a flat back and take a very wide grip on the bar on the floor.
      steps:
        - Drive up hard with your legs and hips.
        - Catch the bar overhead with one foot forward and one back.
        - Step your feet together.
    muscle-snatch:
      name: Muscle Snatch
      primary: [traps, side_delts]
      secondary: [glutes, hamstrings, quads, front_delts, triceps, rotator_cuff]
      setup: Crouch with a flat back and take a very wide grip on the bar on the floor.
      steps:
        - Stand up fast and pull your elbows high.
        - Turn the bar over and punch it overhead without bending your knees again.
    snatch-balance:
      name: Snatch Balance
      primary: [quads, front_delts]
      secondary: [glutes, traps, triceps]
      setup: Stand with the bar on your upper back in a very wide grip.
      steps:
        - Dip and drive, then punch yourself down under the bar.
        - Catch it on locked arms in a full squat and stand.

- primary: [glutes, quads, traps]
  secondary: [hamstrings, lower_back, front_delts, side_delts, calves]
  logging: weight_reps
  equipment: barbell
  steps:
    - Drive up hard with your legs and hips, keeping the weight close.
    - Catch it locked out overhead in a quarter squat.
    - Stand tall, then lower the weight.
  exercises:
    power-snatch:
      name: Power Snatch
      setup: Crouch with a flat back and take a very wide grip on the bar on the floor.
    hang-power-snatch:
      name: Hang Power Snatch
      setup: Hold the bar with a very wide grip and hinge until it is just above your knees.
    block-power-snatch:
      name: Block Power Snatch
      aliases: [Power Snatch from Blocks]
      setup: Rest the bar on blocks at knee height and take a very wide grip.
    dumbbell-snatch:
      name: Dumbbell Snatch
      aliases: [Single-Arm Dumbbell Snatch, Dumbbell Power Snatch]
      equipment: dumbbell
      setup: Crouch with a flat back and grip one dumbbell on the floor between your feet.
    dumbbell-hang-snatch:
      name: Dumbbell Hang Snatch
      equipment: dumbbell
      setup: Hold one dumbbell and hinge until it hangs between your knees.
