- primary: [chest, triceps]
  secondary: [front_delts, serratus, abs, obliques]
  logging: body_weight
  bodyWeightShare: 0.65
  equipment: body_weight
  steps:
    - Lower your chest with your elbow close to your side and your shoulders level.
    - Push back up until your arm is straight.
  exercises:
    one-arm-push-up:
      name: One-Arm Push-Up
      aliases: [Single-Arm Push-Up]
      setup: Start on one hand with your feet wide and your other hand behind your back.
    incline-one-arm-push-up:
      name: Incline One-Arm Push-Up
      setup: Put one hand on a bench, your feet wide and your other hand behind your back.
      bodyWeightShare: 0.5

- primary: [chest]
  secondary: [triceps, front_delts, serratus, abs]
  logging: body_weight
  bodyWeightShare: 0.65
  equipment: body_weight
  steps:
    - Lower your chest toward one hand while the other arm stays straight out to the side.
    - Push back to the middle and change sides.
  exercises:
    archer-push-up:
      name: Archer Push-Up
      setup: Start on your hands and toes with your hands very wide and your fingers turned out.
