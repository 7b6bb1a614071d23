- primary: [abductors]
  secondary: [glutes, quads]
  logging: weight_reps
  equipment: band
  steps:
    - Step sideways, then follow with the other foot without letting the band go slack.
    - Stay low and take as many steps back.
  exercises:
    lateral-band-walk:
      name: Lateral Band Walk
      aliases: [Banded Side Step]
      setup: Loop a band above your knees and sink into a quarter squat.
    band-monster-walk:
      name: Band Monster Walk
      aliases: [Monster Walk]
      setup: Loop a band around your ankles and sink into a quarter squat.
      steps:
        - Walk forward with wide diagonal steps.
        - Walk backward the same way, keeping the band taut.
