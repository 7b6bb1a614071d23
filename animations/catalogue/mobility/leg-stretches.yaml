- primary: [hamstrings]
  secondary: [calves]
  logging: time
  equipment: body_weight
  steps:
    - Hold a mild stretch and breathe slowly.
    - Ease off and change sides.
  exercises:
    standing-hamstring-stretch:
      name: Standing Hamstring Stretch
      aliases: [Hamstring Stretch]
      setup: Rest one heel on a low box and hinge toward it with a flat back.
    lying-hamstring-stretch:
      name: Lying Hamstring Stretch
      aliases: [Supine Hamstring Stretch]
      setup: Lie on your back, raise one straight leg and draw it toward you with your hands.
    seated-single-leg-hamstring-stretch:
      name: Seated Single-Leg Hamstring Stretch
      aliases: [Hurdler Stretch, Head-to-Knee Pose]
      secondary: [calves, lower_back]
      setup: Sit with one leg straight and the other foot against that thigh, then reach for your toes.
    half-split:
      name: Half Split
      aliases: [Kneeling Hamstring Stretch]
      setup: Kneel on one knee with your other leg straight ahead and fold over it.
    front-split:
      name: Front Split
      primary: [hamstrings, hip_flexors]
      secondary: [quads, glutes]
      setup: With your hands on the floor, slide one leg forward and the other back.
    standing-quad-stretch:
      name: Standing Quad Stretch
      aliases: [Quad Stretch]
      primary: [quads]
      secondary: [hip_flexors]
      setup: Stand on one leg and pull your other heel to your glutes with your knees together.
    side-lying-quad-stretch:
      name: Side-Lying Quad Stretch
      primary: [quads]
      secondary: [hip_flexors]
      setup: Lie on your side and pull your top heel to your glutes.

- primary: [hamstrings]
  secondary: [lower_back, calves]
  logging: time
  equipment: body_weight
  steps:
    - Fold forward from your hips and reach toward your feet.
    - Hold a mild stretch and breathe slowly.
  exercises:
    standing-forward-fold:
      name: Standing Forward Fold
      aliases: [Standing Toe Touch Stretch]
      setup: Stand hip-width with your knees almost straight.
    seated-forward-fold:
      name: Seated Forward Fold
      aliases: [Pike Stretch, Sit and Reach]
      setup: Sit tall with your legs straight and together.
    wide-leg-forward-fold:
      name: Wide-Leg Forward Fold
      aliases: [Standing Straddle Stretch]
      primary: [hamstrings, adductors]
      setup: Stand very wide with your toes pointing forward.
    downward-facing-dog:
      name: Downward-Facing Dog
      aliases: [Downward Dog]
      primary: [hamstrings, calves]
      secondary: [lats, front_delts]
      setup: Start on all fours with your toes tucked under.
      steps:
        - Push your hips up and back until your arms and back form one line.
        - Sink your heels and hold.
