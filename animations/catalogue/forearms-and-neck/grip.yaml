- primary: [forearms]
  secondary: [traps]
  logging: time
  equipment: dumbbell
  steps:
    - Stand tall and keep squeezing with straight arms.
    - Set the weight down before your grip gives out.
  exercises:
    farmers-hold:
      name: Farmer's Hold
      aliases: [Dumbbell Static Hold]
      setup: Pick up a heavy dumbbell in each hand.
    barbell-static-hold:
      name: Barbell Static Hold
      aliases: [Barbell Hold]
      setup: Lift a bar from rack pins at thigh height with an overhand grip.
      equipment: barbell
    plate-pinch:
      name: Plate Pinch
      aliases: [Plate Pinch Hold]
      setup: Pinch two plates together in each hand, smooth sides out, and lift them.
      secondary: []
      equipment: plate
    hand-gripper:
      name: Hand Gripper
      aliases: [Grip Trainer, Gripper Squeeze]
      setup: Set one handle of the gripper in your palm and wrap your fingers around the other.
      secondary: []
      logging: weight_reps
      equipment: other
      steps:
        - Squeeze until the handles touch.
        - Open your hand slowly.
