- primary: [lower_back]
  secondary: [glutes]
  logging: time
  equipment: body_weight
  steps:
    - Reach your arms forward and rest your forehead on the floor.
    - Hold and breathe into your back.
  exercises:
    childs-pose:
      name: Child's Pose
      primary: [lower_back, lats]
      setup: Kneel with your knees apart and sit on your heels.
    cobra-stretch:
      name: Cobra Stretch
      aliases: [Cobra Pose, Abdominal Stretch]
      primary: [abs]
      secondary: [hip_flexors, lower_back]
      setup: Lie face down with your hands under your shoulders.
      steps:
        - Press your chest up with your hips on the floor, and hold.
    sphinx-pose:
      name: Sphinx Pose
      primary: [abs]
      secondary: [lower_back]
      setup: Lie face down with your elbows under your shoulders.
      steps:
        - Press your forearms down, lift your chest and hold.
    upward-facing-dog:
      name: Upward-Facing Dog
      aliases: [Upward Dog]
      primary: [abs, hip_flexors]
      secondary: [chest, triceps, lower_back]
      setup: Lie face down with your hands beside your ribs and your toes pointed.
      steps:
        - Straighten your arms to lift your chest, hips and thighs off the floor, and hold.
    supine-spinal-twist:
      name: Supine Spinal Twist
      aliases: [Lying Twist Stretch]
      primary: [lower_back, obliques]
      secondary: [glutes, chest]
      setup: Lie on your back with your arms wide and one knee bent.
      steps:
        - Take that knee across your body, keeping your shoulders down.
        - Hold, then change sides.
    seated-spinal-twist:
      name: Seated Spinal Twist
      primary: [obliques, lower_back]
      setup: Sit with one leg straight and the other foot planted across it.
      steps:
        - Turn toward the bent knee and hook your opposite elbow outside it.
        - Hold, then change sides.
    knees-to-chest-stretch:
      name: Knees-to-Chest Stretch
      aliases: [Lower Back Stretch]
      primary: [lower_back, glutes]
      secondary: []
      setup: Lie on your back and lift both knees.
      steps:
        - Hug them to your chest and hold.
    standing-side-stretch:
      name: Standing Side Stretch
      aliases: [Overhead Side Reach]
      primary: [obliques, lats]
      secondary: []
      setup: Stand tall and reach one arm overhead.
      steps:
        - Lean to the opposite side without twisting.
        - Hold, then change sides.
    back-bridge:
      name: Back Bridge
      aliases: [Wheel Pose]
      primary: [lower_back, glutes]
      secondary: [front_delts, triceps, hip_flexors, abs]
      setup: Lie on your back with your feet flat and your palms on the floor beside your ears.
      steps:
        - Press up into an arch and hold.
        - Tuck your chin and lower slowly.
