- primary: [biceps]
  secondary: [forearms]
  logging: weight_reps
  equipment: band
  steps:
    - Curl your hands toward your shoulders, keeping your upper arms still.
    - Let your arms straighten slowly.
  exercises:
    band-curl:
      name: Band Curl
      aliases: [Band Bicep Curl]
      setup: Stand on a band and hold an end at each side, palms forward.
    high-band-curl:
      name: High Band Curl
      setup: Face a band anchored at shoulder height and hold it with your arms out in front, palms up.
