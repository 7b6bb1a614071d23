- primary: [abs]
  secondary: [hip_flexors, obliques]
  logging: body_weight
  bodyWeightShare: 0.45
  equipment: body_weight
  steps:
    - Lift your legs and torso together and reach for your toes.
    - Lower both under control.
  exercises:
    v-up:
      name: V-Up
      aliases: [Jackknife Sit-Up, Pike Crunch]
      setup: Lie on your back with your legs straight and your arms overhead.
    alternating-v-up:
      name: Alternating V-Up
      aliases: [Single-Leg V-Up]
      bodyWeightShare: 0.4
      setup: Lie on your back with your legs straight and your arms overhead.
      steps:
        - Lift your torso and one leg, reaching the opposite hand to that foot.
        - Lie back and change sides.
    tuck-up:
      name: Tuck-Up
      aliases: [Suitcase Crunch]
      bodyWeightShare: 0.4
      setup: Lie on your back with your arms overhead and your heels just off the floor.
      steps:
        - Sit up and pull your knees to your chest.
        - Stretch back out without resting your feet.
    seated-knee-tuck:
      name: Seated Knee Tuck
      aliases: [In-and-Out, Leg Pull-In]
      bodyWeightShare: 0.3
      setup: Sit leaning back on your hands with your legs straight and lifted.
      steps:
        - Pull your knees to your chest.
        - Straighten your legs without touching the floor.
    stability-ball-pass:
      name: Stability Ball Pass
      aliases: [Stability Ball V-Up]
      equipment: stability_ball
      setup: Lie on your back and hold a ball overhead.
      steps:
        - Fold up, pass the ball to your feet and lower your arms and legs.
        - Fold up again to take it back.
    medicine-ball-v-up:
      name: Medicine Ball V-Up
      logging: weight_reps
      bodyWeightShare: 0
      equipment: medicine_ball
      setup: Lie on your back with your legs straight and hold a ball overhead.
      steps:
        - Lift your legs and torso together and bring the ball to your feet.
        - Lower both under control.
    seated-pike-leg-lift:
      name: Seated Pike Leg Lift
      aliases: [Pike Compression]
      primary: [hip_flexors, abs]
      secondary: [quads]
      bodyWeightShare: 0.25
      setup: Sit with your legs straight and your hands on the floor beside your knees.
      steps:
        - Lift your heels without leaning back.
        - Lower them slowly.
