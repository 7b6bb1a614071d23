- primary: [chest]
  secondary: [triceps, front_delts, serratus, abs, obliques]
  logging: body_weight
  bodyWeightShare: 0.65
  equipment: body_weight
  steps:
    - Lower your chest as you draw one knee out toward the elbow on that side.
    - Push up as the leg goes back, then change sides.
  exercises:
    spiderman-push-up:
      name: Spiderman Push-Up
      setup: Start on your hands and toes with your hands under your shoulders.
    grasshopper-push-up:
      name: Grasshopper Push-Up
      aliases: [Kick-Through Push-Up]
      setup: Start on your hands and toes with your hands under your shoulders.
      steps:
        - Lower your chest as you thread one straight leg under your body.
        - Push up as the leg goes back, then change sides.
    t-push-up:
      name: T Push-Up
      aliases: [Push-Up with Rotation, Push-Up to Side Plank]
      setup: Start on your hands and toes with your feet hip-width apart.
      steps:
        - Do a push-up, then turn and reach one arm to the ceiling.
        - Put the hand back down and change sides on the next rep.
    shoulder-tap-push-up:
      name: Shoulder Tap Push-Up
      setup: Start on your hands and toes with your feet hip-width apart.
      steps:
        - Do a push-up, then touch one hand to the opposite shoulder.
        - Keep your hips level and change hands on the next rep.
    hindu-push-up:
      name: Hindu Push-Up
      aliases: [Dand]
      setup: Start on your hands and feet with your hips high.
      primary: [chest, front_delts]
      secondary: [triceps, serratus, abs]
      steps:
        - Swoop your chest low between your hands, then up until your arms are straight.
        - Keep your arms straight and lift your hips back to the start.
    dive-bomber-push-up:
      name: Dive Bomber Push-Up
      setup: Start on your hands and feet with your hips high and your feet wide.
      primary: [chest, front_delts]
      secondary: [triceps, serratus, abs]
      steps:
        - Swoop your chest low between your hands, then up until your arms are straight.
        - Bend your elbows and retrace the same low path backward.
    side-to-side-push-up:
      name: Side-to-Side Push-Up
      aliases: [Typewriter Push-Up]
      setup: Start on your hands and toes with your hands well outside your shoulders.
      steps:
        - Lower your chest toward one hand.
        - Stay low as you shift over to the other hand, then push up.
    lateral-walking-push-up:
      name: Lateral Walking Push-Up
      aliases: [Traveling Push-Up]
      setup: Start on your hands and toes with your hands close together.
      steps:
        - Step one hand and foot out to the side and do a push-up.
        - Bring the other hand and foot in, then go back the other way.
    alligator-push-up:
      name: Alligator Push-Up
      setup: Start on your hands and toes with one hand ahead of the other.
      steps:
        - Do a push-up, then step the rear hand and the opposite foot forward.
        - Keep crawling forward with a push-up at each step.
    medicine-ball-crossover-push-up:
      name: Medicine Ball Crossover Push-Up
      aliases: [Rolling Medicine Ball Push-Up]
      setup: Start on your toes with one hand on a medicine ball and the other on the floor.
      equipment: medicine_ball
      steps:
        - Do a push-up, then roll the ball across to your other hand.
        - Put that hand on it and repeat.
    atomic-push-up:
      name: Atomic Push-Up
      aliases: [TRX Atomic Push-Up]
      setup: Put your feet in the straps and your hands on the floor under your shoulders.
      primary: [chest, abs]
      secondary: [triceps, front_delts, hip_flexors]
      bodyWeightShare: 0.7
      equipment: suspension
      steps:
        - Do a push-up, then draw both knees to your chest.
        - Straighten your legs before the next rep.
