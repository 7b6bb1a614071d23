- primary: [quads, glutes]
  secondary: [calves, hamstrings]
  logging: distance
  equipment: sled
  steps:
    - Lean forward and drive with strong, steady steps.
    - Keep your back flat and the sled moving.
  exercises:
    sled-push:
      name: Sled Push
      aliases: [Prowler Push]
      secondary: [calves, hamstrings, front_delts, abs]
      setup: Grip the tall posts at chest height.
    low-handle-sled-push:
      name: Low-Handle Sled Push
      aliases: [Low Prowler Push]
      secondary: [calves, hamstrings, front_delts, abs]
      setup: Grip the low handles with straight arms.
    forward-sled-drag:
      name: Forward Sled Drag
      aliases: [Sled Drag]
      setup: Face away from the sled with its harness over your shoulders.
    backward-sled-drag:
      name: Backward Sled Drag
      aliases: [Reverse Sled Drag]
      primary: [quads]
      secondary: [glutes, calves, forearms]
      setup: Face the sled and hold its straps with straight arms.
      steps:
        - Sit back a little and walk backward, straightening each knee hard.
    lateral-sled-drag:
      name: Lateral Sled Drag
      primary: [abductors, adductors]
      secondary: [glutes, quads, obliques]
      setup: Stand side-on to the sled with its strap in your nearer hand.
      steps:
        - Walk sideways away from it, crossing your nearer leg over the other.
    hand-over-hand-sled-pull:
      name: Hand-Over-Hand Sled Pull
      aliases: [Sled Pull, Sled Rope Pull]
      primary: [lats, upper_back]
      secondary: [biceps, forearms, glutes]
      setup: Face the sled in a half squat, holding the far end of its rope.
      steps:
        - Pull the rope in hand over hand until the sled reaches you.
    tire-flip:
      name: Tire Flip
      aliases: [Tyre Flip]
      secondary: [hamstrings, lower_back, chest, biceps]
      logging: weight_reps
      equipment: other
      setup: Squat with your chest against the tire and your fingers under its edge.
      steps:
        - Drive up and forward with your legs.
        - Turn your hands over and push the tire down.
