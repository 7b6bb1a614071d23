- primary: [glutes]
  secondary: [hamstrings, lower_back]
  logging: weight_reps
  equipment: machine
  steps:
    - Lift your legs behind you until they are in line with your torso.
    - Lower them under control.
  exercises:
    machine-reverse-hyperextension:
      name: Machine Reverse Hyperextension
      aliases: [Reverse Hyperextension, Reverse Hyper]
      setup: Lie face down with your hips at the pad's edge and your ankles in the strap.
    bench-reverse-hyperextension:
      name: Bench Reverse Hyperextension
      logging: body_weight
      bodyWeightShare: 0.3
      equipment: body_weight
      setup: Lie face down on a high bench, gripping it, with your legs hanging off the end.
    stability-ball-reverse-hyperextension:
      name: Stability Ball Reverse Hyperextension
      logging: body_weight
      bodyWeightShare: 0.3
      equipment: stability_ball
      setup: Lie with your hips on a ball and your hands on the floor.
