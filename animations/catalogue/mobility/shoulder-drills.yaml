- primary: [front_delts, side_delts]
  secondary: [rotator_cuff, traps]
  logging: time
  equipment: body_weight
  steps:
    - Draw circles that grow from small to large.
    - Go both ways.
  exercises:
    arm-circles:
      name: Arm Circles
      setup: Stand tall with your arms straight out to the sides.
    arm-swings:
      name: Arm Swings
      aliases: [Cross-Body Arm Swings]
      primary: [chest, rear_delts]
      secondary: [upper_back, front_delts]
      setup: Stand tall with your arms out at shoulder height.
      steps:
        - Swing them across your chest.
        - Swing them wide open again.
    shoulder-rolls:
      name: Shoulder Rolls
      primary: [traps]
      secondary: [upper_back]
      setup: Stand tall with your arms hanging.
      steps:
        - Roll your shoulders up, back and down in slow circles.
    shoulder-cars:
      name: Shoulder CARs
      aliases: [Shoulder Controlled Articular Rotation]
      primary: [rotator_cuff]
      secondary: [front_delts, side_delts, rear_delts]
      setup: Stand braced with one arm straight at your side.
      steps:
        - Raise it forward and overhead, then turn it inward and circle it behind you.
        - Retrace the circle slowly.
    shoulder-dislocate:
      name: Shoulder Dislocate
      aliases: [PVC Pass-Through]
      primary: [front_delts, rotator_cuff]
      secondary: [chest, traps]
      equipment: other
      setup: Hold a stick at your thighs with a very wide grip.
      steps:
        - Lift it over your head and down behind you with straight arms.
        - Bring it back the same way.
    band-shoulder-dislocate:
      name: Band Shoulder Dislocate
      aliases: [Band Pass-Through]
      primary: [front_delts, rotator_cuff]
      secondary: [chest, traps]
      equipment: band
      setup: Hold a light band taut at your thighs with a wide grip.
      steps:
        - Lift it over your head and down behind you with straight arms.
        - Bring it back the same way.
    wall-angel:
      name: Wall Angel
      aliases: [Wall Slide, Scapular Wall Slide]
      primary: [upper_back, traps]
      secondary: [rotator_cuff, serratus, rear_delts]
      setup: Stand with your back, elbows and wrists against a wall and your arms bent.
      steps:
        - Slide your arms up as far as they stay on the wall.
        - Pull your elbows back down.
    floor-angel:
      name: Floor Angel
      aliases: [Floor Slide]
      primary: [upper_back, traps]
      secondary: [rotator_cuff, chest]
      setup: Lie on your back with your knees bent and your bent arms on the floor beside your head.
      steps:
        - Slide your arms overhead without arching your back.
        - Pull your elbows back down.
    shoulder-pendulum:
      name: Shoulder Pendulum
      aliases: [Codman Exercise]
      primary: [rotator_cuff]
      secondary: [front_delts, rear_delts]
      setup: Lean on a bench with one hand and let your other arm hang.
      steps:
        - Sway your body so that the arm swings in small, loose circles.
