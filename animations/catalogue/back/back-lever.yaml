- primary: [lats, front_delts]
  secondary: [chest, biceps, lower_back, abs]
  logging: time
  equipment: suspension
  steps:
    - With straight arms, lower your hips behind you until your torso is level, facing down.
    - Hold there with your hips as high as your shoulders.
  exercises:
    back-lever:
      name: Back Lever
      aliases: [Full Back Lever]
      setup: Hang upside down from rings with your legs straight and together.
    tuck-back-lever:
      name: Tuck Back Lever
      setup: Hang upside down from rings with your knees tight to your chest.
    straddle-back-lever:
      name: Straddle Back Lever
      setup: Hang upside down from rings with your legs straight and wide apart.
    skin-the-cat:
      name: Skin the Cat
      setup: Hang from rings with straight arms.
      secondary: [chest, biceps, abs, forearms]
      logging: body_weight
      bodyWeightShare: 1
      steps:
        - Lift your legs up and through your arms, then lower them toward the floor behind you.
        - Pull your hips back over and return to the hang.
    inverted-hang:
      name: Inverted Hang
      setup: Hang from rings, tuck your knees and roll backward until you are upside down.
      primary: [upper_back, forearms]
      secondary: [lats, traps, abs]
      steps:
        - Straighten your legs toward the ceiling.
        - Hold your body upright between straight arms.
