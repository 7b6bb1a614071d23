- primary: [abs]
  secondary: [hip_flexors, obliques]
  logging: weight_reps
  equipment: body_weight
  steps:
    - Curl your head, shoulders and back up until you are sitting.
    - Roll back down under control.
  exercises:
    sit-up:
      name: Sit-Up
      aliases: [Weighted Sit-Up]
      logging: body_weight
      bodyWeightShare: 0.5
      setup: Lie on your back with your knees bent, feet flat and arms crossed on your chest.
    decline-sit-up:
      name: Decline Sit-Up
      aliases: [Weighted Decline Sit-Up]
      logging: body_weight
      bodyWeightShare: 0.55
      setup: Lie on a decline bench with your feet hooked and your arms crossed on your chest.
    butterfly-sit-up:
      name: Butterfly Sit-Up
      aliases: [AbMat Sit-Up]
      logging: body_weight
      bodyWeightShare: 0.5
      setup: Lie on your back with your soles together, knees wide and arms overhead.
    straight-leg-sit-up:
      name: Straight-Leg Sit-Up
      aliases: [Pilates Roll-Up]
      logging: body_weight
      bodyWeightShare: 0.5
      setup: Lie on your back with your legs straight and your arms reaching up.
    plate-overhead-sit-up:
      name: Plate Overhead Sit-Up
      aliases: [Otis-Up]
      secondary: [hip_flexors, obliques, front_delts]
      equipment: plate
      setup: Lie on your back with your knees bent and keep a plate pressed toward the ceiling.
    twisting-sit-up:
      name: Twisting Sit-Up
      primary: [abs, obliques]
      secondary: [hip_flexors]
      logging: body_weight
      bodyWeightShare: 0.5
      setup: Lie on your back with your knees bent and your hands beside your head.
      steps:
        - Sit up and turn one elbow toward the opposite knee.
        - Roll down and change sides.
    sprinter-sit-up:
      name: Sprinter Sit-Up
      logging: body_weight
      bodyWeightShare: 0.5
      setup: Lie on your back with your legs straight and your elbows bent.
      steps:
        - Sit up, driving one knee in and the opposite arm forward.
        - Lie back and change sides.
    ghd-sit-up:
      name: GHD Sit-Up
      primary: [abs, hip_flexors]
      secondary: [obliques, quads]
      logging: body_weight
      bodyWeightShare: 0.6
      equipment: machine
      setup: Sit with your hips just past the pad and your feet locked between the rollers.
      steps:
        - Lean back and reach toward the floor.
        - Straighten your knees and sit up to touch your feet.
    roman-chair-sit-up:
      name: Roman Chair Sit-Up
      logging: body_weight
      bodyWeightShare: 0.5
      equipment: machine
      setup: Sit on the pad with your feet hooked and your arms crossed on your chest.
      steps:
        - Lean back until your torso is level with the floor.
        - Curl back up to sitting.
