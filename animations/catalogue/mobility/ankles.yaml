- primary: [calves]
  secondary: []
  logging: time
  equipment: body_weight
  steps:
    - Hold a mild stretch and breathe slowly.
    - Ease off and change sides.
  exercises:
    wall-calf-stretch:
      name: Wall Calf Stretch
      aliases: [Calf Stretch]
      setup: Lean on a wall with one leg straight behind you and that heel down.
    bent-knee-calf-stretch:
      name: Bent-Knee Calf Stretch
      aliases: [Soleus Stretch]
      setup: Lean on a wall in a short stride and bend your back knee with that heel down.
    step-calf-stretch:
      name: Step Calf Stretch
      aliases: [Heel Drop Stretch]
      setup: Stand on a step and let one heel sink below its edge.
    knee-to-wall-ankle-mobilization:
      name: Knee-to-Wall Ankle Mobilization
      aliases: [Ankle Rocks]
      secondary: [shins]
      setup: Kneel on one knee with your front toes a hand's width from a wall.
      steps:
        - Push that knee toward the wall without lifting your heel.
        - Rock back again.
    ankle-circles:
      name: Ankle Circles
      primary: [calves, shins]
      setup: Stand on one leg with your other foot just off the floor.
      steps:
        - Draw slow circles with your toes, both ways.
    kneeling-shin-stretch:
      name: Kneeling Shin Stretch
      primary: [shins]
      secondary: [quads]
      setup: Sit on your heels with the tops of your feet flat on the floor.
      steps:
        - Lean back on your hands until your knees lift slightly, and hold.
