- primary: [hamstrings, glutes]
  secondary: [lower_back, adductors, forearms]
  logging: weight_reps
  equipment: barbell
  steps:
    - With soft knees and a flat back, push your hips back until your hamstrings are stretched.
    - Drive your hips forward to stand tall.
  exercises:
    barbell-romanian-deadlift:
      name: Barbell Romanian Deadlift
      aliases: [Romanian Deadlift, RDL]
      setup: Stand hip-width and hold the bar against your thighs with an overhand grip.
    dumbbell-romanian-deadlift:
      name: Dumbbell Romanian Deadlift
      aliases: [Dumbbell RDL]
      equipment: dumbbell
      setup: Stand hip-width and hold two dumbbells in front of your thighs.
    kettlebell-romanian-deadlift:
      name: Kettlebell Romanian Deadlift
      aliases: [Kettlebell RDL]
      equipment: kettlebell
      setup: Stand hip-width and hold a kettlebell in front of you with both hands.
    smith-machine-romanian-deadlift:
      name: Smith Machine Romanian Deadlift
      aliases: [Smith Machine RDL]
      equipment: smith_machine
      setup: Stand close to the bar, grip it at thigh height and unhook it.
    trap-bar-romanian-deadlift:
      name: Trap Bar Romanian Deadlift
      aliases: [Trap Bar RDL]
      equipment: trap_bar
      setup: Stand tall inside the bar, holding its handles.
    cable-romanian-deadlift:
      name: Cable Romanian Deadlift
      aliases: [Cable RDL]
      equipment: cable
      setup: Face a low pulley and hold its bar at your thighs with the cable taut.
    band-romanian-deadlift:
      name: Band Romanian Deadlift
      aliases: [Band RDL]
      equipment: band
      setup: Stand tall on a band and hold it taut beside your thighs.
    landmine-romanian-deadlift:
      name: Landmine Romanian Deadlift
      aliases: [Landmine RDL]
      equipment: landmine
      setup: Face the landmine and hold the end of the bar at your thighs with both hands.
    snatch-grip-romanian-deadlift:
      name: Snatch-Grip Romanian Deadlift
      aliases: [Snatch-Grip RDL]
      secondary: [lower_back, adductors, forearms, upper_back, traps]
      setup: Hold the bar at your hips with a very wide grip.
    sumo-romanian-deadlift:
      name: Sumo Romanian Deadlift
      aliases: [Wide-Stance RDL]
      setup: Stand wide with your toes out and hold the bar with a shoulder-width grip.
    deficit-romanian-deadlift:
      name: Deficit Romanian Deadlift
      aliases: [Deficit RDL]
      setup: Stand on a low platform and hold the bar against your thighs.
    dumbbell-b-stance-romanian-deadlift:
      name: Dumbbell B-Stance Romanian Deadlift
      aliases: [B-Stance RDL, Kickstand RDL]
      equipment: dumbbell
      setup: Hold two dumbbells and set one foot half a step back, resting lightly on its toes.
    barbell-b-stance-romanian-deadlift:
      name: Barbell B-Stance Romanian Deadlift
      aliases: [Barbell Staggered-Stance RDL]
      setup: Hold the bar at your thighs and set one foot half a step back on its toes.

- primary: [hamstrings]
  secondary: [glutes, lower_back, forearms]
  logging: weight_reps
  equipment: barbell
  steps:
    - With your knees almost straight and your hips high, lower the weight toward the floor.
    - Keep your back flat and raise your torso until you stand tall.
  exercises:
    barbell-stiff-leg-deadlift:
      name: Barbell Stiff-Leg Deadlift
      aliases: [Stiff-Legged Deadlift, Straight-Leg Deadlift, SLDL]
      setup: Stand hip-width and hold the bar with an overhand grip.
    dumbbell-stiff-leg-deadlift:
      name: Dumbbell Stiff-Leg Deadlift
      aliases: [Dumbbell Straight-Leg Deadlift]
      equipment: dumbbell
      setup: Stand hip-width and hold two dumbbells in front of your thighs.
    smith-machine-stiff-leg-deadlift:
      name: Smith Machine Stiff-Leg Deadlift
      equipment: smith_machine
      setup: Stand on a low step close to the bar and hold it at your thighs.
