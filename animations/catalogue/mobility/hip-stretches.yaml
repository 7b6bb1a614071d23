- primary: [glutes]
  secondary: [abductors]
  logging: time
  equipment: body_weight
  steps:
    - Hold a mild stretch and breathe slowly.
    - Ease off and change sides.
  exercises:
    kneeling-hip-flexor-stretch:
      name: Kneeling Hip Flexor Stretch
      aliases: [Hip Flexor Stretch, Low Lunge]
      primary: [hip_flexors]
      secondary: [quads]
      setup: Kneel on one knee, tuck your pelvis under and shift your hips forward.
    couch-stretch:
      name: Couch Stretch
      primary: [quads, hip_flexors]
      secondary: []
      setup: Kneel with your back shin up a wall and your other foot forward, then lift your torso.
    pigeon-stretch:
      name: Pigeon Stretch
      aliases: [Pigeon Pose]
      secondary: [abductors, hip_flexors]
      setup: Lay one shin across the floor in front of you, slide the other leg back and lean forward.
    elevated-pigeon-stretch:
      name: Elevated Pigeon Stretch
      aliases: [Bench Pigeon Stretch]
      setup: Lay one shin across a bench, step the other foot back and lean forward.
    figure-four-stretch:
      name: Figure-Four Stretch
      aliases: [Piriformis Stretch, Lying Glute Stretch]
      setup: Lie on your back, cross one ankle over the other knee and pull that lower thigh toward you.
    seated-figure-four-stretch:
      name: Seated Figure-Four Stretch
      aliases: [Seated Glute Stretch]
      setup: Sit on a bench, cross one ankle over the other knee and lean forward.
    90-90-hip-stretch:
      name: 90-90 Hip Stretch
      secondary: [abductors, adductors]
      setup: Sit with one leg in front and one to the side, both at right angles, and lean over the front shin.
    lizard-stretch:
      name: Lizard Stretch
      aliases: [Lizard Pose, Spiderman Stretch]
      primary: [hip_flexors, adductors]
      secondary: [hamstrings, glutes]
      setup: From a plank, step one foot outside your hand and sink your hips.
    single-knee-to-chest-stretch:
      name: Single Knee-to-Chest Stretch
      secondary: [lower_back]
      setup: Lie on your back and hug one knee to your chest with the other leg straight.
    standing-it-band-stretch:
      name: Standing IT Band Stretch
      aliases: [Outer Hip Stretch]
      primary: [abductors]
      secondary: [obliques]
      setup: Cross one leg behind the other and push that hip out to the side as you lean away.
