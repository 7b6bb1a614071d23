- primary: [obliques]
  secondary: [abs, abductors, side_delts]
  logging: time
  equipment: body_weight
  steps:
    - Lift your hips into line with your shoulders and legs.
    - Hold without rolling forward or back.
  exercises:
    side-plank:
      name: Side Plank
      aliases: [Side Bridge]
      setup: Lie on your side on one forearm with your legs straight and stacked.
    knee-side-plank:
      name: Knee Side Plank
      aliases: [Modified Side Plank]
      setup: Lie on your side on one forearm with your knees bent and stacked.
    high-side-plank:
      name: High Side Plank
      aliases: [Straight-Arm Side Plank]
      setup: Sit on one hip with your legs stacked and prop yourself on one straight arm.
    feet-elevated-side-plank:
      name: Feet-Elevated Side Plank
      setup: Lie on your side on one forearm with your feet stacked on a bench.
    suspension-side-plank:
      name: Suspension Side Plank
      aliases: [TRX Side Plank]
      equipment: suspension
      setup: Lie on your side on one forearm with your feet in the cradles.
    star-side-plank:
      name: Star Side Plank
      aliases: [Side Plank with Leg Lift]
      primary: [obliques, abductors]
      secondary: [abs, side_delts]
      setup: Hold a side plank on one forearm.
      steps:
        - Raise your top arm and top leg.
        - Hold with your hips high.
    copenhagen-plank:
      name: Copenhagen Plank
      aliases: [Adductor Side Plank]
      primary: [adductors, obliques]
      secondary: [abs]
      setup: Lie on your side on one forearm with your top foot on a bench and the other under it.
    short-lever-copenhagen-plank:
      name: Short-Lever Copenhagen Plank
      aliases: [Bent-Knee Copenhagen Plank]
      primary: [adductors, obliques]
      secondary: [abs]
      setup: Lie on your side on one forearm with your top knee bent and resting on a bench.
    side-plank-hip-dip:
      name: Side Plank Hip Dip
      aliases: [Side Plank Hip Lift]
      logging: body_weight
      bodyWeightShare: 0.4
      setup: Hold a side plank on one forearm.
      steps:
        - Lower your hip almost to the floor.
        - Lift it as high as you can.
    side-plank-reach-through:
      name: Side Plank Reach-Through
      aliases: [Side Plank Rotation]
      logging: body_weight
      bodyWeightShare: 0.4
      setup: Hold a side plank on one forearm with your top arm pointing up.
      steps:
        - Turn your chest down and thread that arm under your waist.
        - Open back up, keeping your hips high.
    side-plank-crunch:
      name: Side Plank Crunch
      secondary: [abs, abductors, side_delts, hip_flexors]
      logging: body_weight
      bodyWeightShare: 0.4
      setup: Hold a side plank on one forearm with your top hand behind your head.
      steps:
        - Bring your top knee and elbow together.
        - Stretch back out without dropping your hips.
