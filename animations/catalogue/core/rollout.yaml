- primary: [abs]
  secondary: [obliques, lats, hip_flexors]
  logging: body_weight
  bodyWeightShare: 0.5
  equipment: other
  steps:
    - Roll forward as far as you can without your lower back sagging.
    - Tighten your abs and pull yourself back.
  exercises:
    ab-wheel-rollout:
      name: Ab Wheel Rollout
      aliases: [Ab Wheel, Ab Roller, Kneeling Ab Rollout]
      setup: Kneel and hold the wheel on the floor under your shoulders.
    standing-ab-wheel-rollout:
      name: Standing Ab Wheel Rollout
      bodyWeightShare: 0.75
      setup: Stand and bend over to set the wheel on the floor in front of your feet.
    barbell-rollout:
      name: Barbell Rollout
      aliases: [Barbell Ab Rollout]
      equipment: barbell
      setup: Kneel and grip a bar with round plates under your shoulders.
    stability-ball-rollout:
      name: Stability Ball Rollout
      aliases: [Swiss Ball Rollout]
      bodyWeightShare: 0.4
      equipment: stability_ball
      setup: Kneel with your forearms on a ball in front of you.
    suspension-fallout:
      name: Suspension Fallout
      aliases: [TRX Rollout, Ring Rollout]
      equipment: suspension
      setup: Face away from the anchor and lean on the handles with straight arms.
      steps:
        - Let your arms travel overhead as your body tips forward in one line.
        - Pull the handles back down in front of you.
    stir-the-pot:
      name: Stir the Pot
      bodyWeightShare: 0.4
      equipment: stability_ball
      primary: [abs, obliques]
      secondary: [front_delts, serratus]
      setup: Hold a plank with your forearms on a ball and your feet apart.
      steps:
        - Draw small circles with your elbows.
        - Keep your hips still and circle both ways.
