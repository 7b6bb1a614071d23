- primary: [forearms]
  secondary: [lats]
  logging: time
  equipment: body_weight
  steps:
    - Lift your feet and hang still at full stretch.
    - Put your feet down before your grip gives out.
  exercises:
    dead-hang:
      name: Dead Hang
      aliases: [Bar Hang, Passive Hang]
      setup: Grip a high bar overhand at shoulder width.
    single-arm-dead-hang:
      name: Single-Arm Dead Hang
      aliases: [One-Arm Hang]
      setup: Grip a high bar overhand with one hand.
      secondary: [lats, rotator_cuff, obliques]
    towel-hang:
      name: Towel Hang
      aliases: [Towel Dead Hang]
      setup: Drape two towels over a high bar and grip one in each fist.
    hangboard-hang:
      name: Hangboard Hang
      aliases: [Fingerboard Hang]
      setup: Set the fingers of both hands on an edge of a hangboard and draw your shoulders down.
      equipment: other
