- primary: [upper_back, lats]
  secondary: [biceps, rear_delts, lower_back, forearms]
  logging: weight_reps
  equipment: barbell
  steps:
    - Pull the bar to your belly without lifting your torso.
    - Lower it until your arms are straight.
  exercises:
    bent-over-barbell-row:
      name: Bent-Over Barbell Row
      aliases: [Barbell Row, Bent-Over Row]
      setup: Hold the bar overhand and hinge forward with a flat back until it hangs below your knees.
    pendlay-row:
      name: Pendlay Row
      aliases: [Dead-Stop Barbell Row]
      setup: Grip the bar overhand on the floor with your back flat and level.
      steps:
        - Pull the bar quickly to your lower chest without lifting your torso.
        - Return it to the floor after each rep.
    underhand-barbell-row:
      name: Underhand Barbell Row
      aliases: [Reverse-Grip Barbell Row, Underhand Bent-Over Row]
      setup: Hold the bar with your palms forward and hinge with a flat back until it is below your knees.
      primary: [lats, upper_back]
    yates-row:
      name: Yates Row
      setup: Hold the bar underhand and lean forward about 30 degrees, so it hangs above your knees.
      secondary: [biceps, rear_delts, traps, lower_back, forearms]
    wide-grip-barbell-row:
      name: Wide-Grip Barbell Row
      aliases: [Snatch-Grip Barbell Row]
      setup: Hold the bar well outside your shoulders and hinge forward with a flat back.
      primary: [upper_back]
      secondary: [lats, rear_delts, biceps, lower_back, forearms]
      steps:
        - Pull the bar to your lower chest with your elbows out.
        - Lower it until your arms are straight.
    deficit-pendlay-row:
      name: Deficit Pendlay Row
      aliases: [Deficit Barbell Row]
      setup: Stand on a low platform and grip the bar on the floor with your back flat.
      steps:
        - Pull the bar quickly to your lower chest without lifting your torso.
        - Return it to the floor after each rep.
    smith-machine-row:
      name: Smith Machine Row
      aliases: [Smith Machine Bent-Over Row]
      setup: Unhook the bar with an overhand grip and hinge forward with a flat back.
      equipment: smith_machine
    ez-bar-row:
      name: EZ-Bar Row
      aliases: [EZ-Bar Bent-Over Row]
      setup: Hold the bar underhand on its outer bends and hinge forward with a flat back.
      equipment: ez_bar
    trap-bar-row:
      name: Trap Bar Row
      aliases: [Hex Bar Row]
      setup: Stand inside a trap bar, lift it and hinge forward with a flat back.
      equipment: trap_bar
      steps:
        - Pull the handles up beside your ribs without lifting your torso.
        - Lower them until your arms are straight.
