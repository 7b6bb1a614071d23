- primary: [quads]
  secondary: []
  logging: time
  equipment: other
  steps:
    - Roll slowly back and forth along the muscle.
    - Linger on tight spots and keep breathing.
  exercises:
    foam-roll-quads:
      name: Foam Roll Quads
      setup: Lie face down on your forearms with a roller under your thighs.
    foam-roll-hamstrings:
      name: Foam Roll Hamstrings
      primary: [hamstrings]
      setup: Sit with a roller under your thighs and lift your hips on your hands.
    foam-roll-calves:
      name: Foam Roll Calves
      primary: [calves]
      setup: Sit with a roller under your calves and lift your hips on your hands.
    foam-roll-glutes:
      name: Foam Roll Glutes
      primary: [glutes]
      setup: Sit on a roller with one ankle across the other knee and lean toward the crossed leg's hip.
    foam-roll-outer-thigh:
      name: Foam Roll Outer Thigh
      aliases: [Foam Roll IT Band]
      primary: [abductors]
      secondary: [quads]
      setup: Lie on your side on one forearm with a roller under your outer thigh.
    foam-roll-adductors:
      name: Foam Roll Adductors
      primary: [adductors]
      setup: Lie face down with one knee out to the side and a roller under that inner thigh.
    foam-roll-upper-back:
      name: Foam Roll Upper Back
      primary: [upper_back]
      secondary: [traps]
      setup: Lie with a roller under your shoulder blades, arms crossed and hips lifted.
    foam-roll-lats:
      name: Foam Roll Lats
      primary: [lats]
      setup: Lie on your side with your bottom arm overhead and a roller just below that armpit.
    foam-roller-thoracic-extension:
      name: Foam Roller Thoracic Extension
      aliases: [Thoracic Extension]
      primary: [upper_back]
      secondary: [chest]
      setup: Lie with a roller across your mid-back, hips down and hands behind your head.
      steps:
        - Arch your upper back over the roller.
        - Curl back up and move the roller a little.
