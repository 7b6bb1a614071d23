- primary: [chest]
  secondary: [front_delts]
  logging: weight_reps
  equipment: machine
  steps:
    - Bring your arms together in front of your chest.
    - Open them slowly until you feel your chest stretch.
  exercises:
    machine-chest-fly:
      name: Machine Chest Fly
      aliases: [Chest Fly, Seated Machine Fly, Machine Pec Fly]
      setup: Sit with your back on the pad and hold the handles at chest height, arms almost straight.
    pec-deck:
      name: Pec Deck
      aliases: [Butterfly Pec Deck, Butterfly Machine]
      setup: Sit with your forearms upright against the pads and your elbows at chest height.
    incline-machine-fly:
      name: Incline Machine Fly
      aliases: [Incline Machine Chest Fly]
      setup: Lie back on the machine's inclined pad and hold the handles with your arms open.
