- primary: [quads, glutes, front_delts]
  secondary: [hamstrings, traps, triceps, lower_back]
  logging: weight_reps
  equipment: barbell
  steps:
    - Drive up with your legs, catch the weight on your shoulders and stand.
    - Dip, drive it overhead and drop under it with locked arms.
    - Stand tall with your feet in line.
  exercises:
    barbell-clean-and-jerk:
      name: Barbell Clean and Jerk
      aliases: [Clean and Jerk]
      setup: Crouch with a flat back and grip the bar on the floor just outside your legs.
    dumbbell-clean-and-jerk:
      name: Dumbbell Clean and Jerk
      equipment: dumbbell
      setup: Crouch with a flat back and hold two dumbbells beside your feet.

- primary: [glutes, front_delts]
  secondary: [quads, hamstrings, traps, triceps, lower_back]
  logging: weight_reps
  equipment: barbell
  steps:
    - Drive up with your legs, catch the weight on your shoulders and stand.
    - Press it overhead with your legs straight.
    - Lower it to your shoulders and then to the floor.
  exercises:
    barbell-clean-and-press:
      name: Barbell Clean and Press
      aliases: [Clean and Press]
      setup: Crouch with a flat back and grip the bar on the floor just outside your legs.
    dumbbell-clean-and-press:
      name: Dumbbell Clean and Press
      equipment: dumbbell
      setup: Crouch with a flat back and hold two dumbbells beside your feet.
    landmine-clean-and-press:
      name: Landmine Clean and Press
      secondary: [quads, hamstrings, traps, triceps, lower_back, obliques]
      equipment: landmine
      setup: Crouch beside the end of the bar and grip it with one hand.
      steps:
        - Drive up with your hips and catch the bar at your shoulder.
        - Press it up and forward, then lower it to the floor.
    barbell-cluster:
      name: Barbell Cluster
      aliases: [Squat Clean Thruster]
      primary: [quads, glutes, front_delts]
      secondary: [hamstrings, traps, triceps, lower_back]
      setup: Crouch with a flat back and grip the bar on the floor just outside your legs.
      steps:
        - Pull the bar up and catch it on your shoulders in a full squat.
        - Stand fast and drive it overhead in one motion.
    dumbbell-devil-press:
      name: Dumbbell Devil Press
      aliases: [Devil Press]
      secondary: [quads, hamstrings, traps, triceps, lower_back, chest]
      equipment: dumbbell
      setup: Grip two dumbbells on the floor and jump your feet back to a plank.
      steps:
        - Lower your chest, push up and jump your feet outside the dumbbells.
        - Swing them back between your legs and up overhead in one motion.
    dumbbell-man-maker:
      name: Dumbbell Man Maker
      aliases: [Man Maker]
      primary: [quads, front_delts, chest]
      secondary: [glutes, lats, triceps, abs]
      equipment: dumbbell
      setup: Hold a plank with your hands on two dumbbells.
      steps:
        - Do a push-up, then row each dumbbell to your ribs.
        - Jump your feet in and clean the dumbbells into a squat.
        - Stand and drive them overhead.
    plate-ground-to-overhead:
      name: Plate Ground-to-Overhead
      aliases: [Ground-to-Overhead]
      equipment: plate
      setup: Crouch and hold a plate by its edges on the floor between your feet.
      steps:
        - Stand fast and lift the plate close to your body until it is overhead.
        - Lower it to touch the floor.
