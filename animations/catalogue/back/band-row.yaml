- primary: [upper_back, lats]
  secondary: [biceps, rear_delts]
  logging: weight_reps
  equipment: band
  steps:
    - Pull your hands to your ribs, drawing your shoulder blades together.
    - Let your arms straighten slowly.
  exercises:
    seated-band-row:
      name: Seated Band Row
      aliases: [Band Row]
      setup: Sit on the floor with your legs out, loop a band around your feet and hold its ends.
    standing-band-row:
      name: Standing Band Row
      setup: Stand facing a band anchored at waist height and hold an end in each hand.
    bent-over-band-row:
      name: Bent-Over Band Row
      setup: Stand on a band, hold its ends and hinge forward with a flat back.
      secondary: [biceps, rear_delts, lower_back]
    single-arm-band-row:
      name: Single-Arm Band Row
      setup: Stand in a split stance facing a band anchored at waist height and hold it in one hand.
      steps:
        - Pull your hand to your ribs, keeping your shoulders square.
        - Let your arm straighten slowly.
