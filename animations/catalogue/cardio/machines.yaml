- primary: [quads, glutes]
  secondary: [hamstrings, calves]
  logging: distance
  equipment: cardio_machine
  steps:
    - Push with your legs, lean back and pull the handle to your ribs.
    - Return your arms first, then your torso, then your knees.
  exercises:
    rowing-machine:
      name: Rowing Machine
      aliases: [Rowing, Indoor Rower, Row Erg]
      primary: [quads, glutes, upper_back]
      secondary: [lats, hamstrings, biceps, lower_back]
      setup: Strap in your feet and slide forward with straight arms.
    ski-erg:
      name: Ski Erg
      aliases: [SkiErg, Ski Machine]
      primary: [lats, abs]
      secondary: [triceps, glutes, hamstrings]
      setup: Face the machine and hold both handles above your head.
      steps:
        - Hinge and pull the handles down past your thighs.
        - Stand and reach up again.
    elliptical-trainer:
      name: Elliptical Trainer
      aliases: [Elliptical, Elliptical Machine, Cross Trainer]
      setup: Stand on the pedals and hold the moving handles.
      steps:
        - Stride smoothly while you push and pull the handles.
    stair-climber:
      name: Stair Climber
      aliases: [Stair Machine, StairMaster, Stepmill]
      logging: time
      setup: Step onto the moving stairs and touch the rails only for balance.
      steps:
        - Climb at a steady pace with your whole foot on each step.
    vertical-climber:
      name: Vertical Climber
      aliases: [VersaClimber]
      secondary: [hamstrings, calves, lats, front_delts]
      logging: time
      setup: Stand on the pedals and hold the handles at head height.
      steps:
        - Climb by driving one hand and foot down as the others rise.
    arm-ergometer:
      name: Arm Ergometer
      aliases: [Arm Bike]
      primary: [front_delts, triceps]
      secondary: [biceps, chest, upper_back]
      logging: time
      setup: Sit with the cranks at shoulder height and hold both handles.
      steps:
        - Turn them in smooth circles, pushing and pulling evenly.
