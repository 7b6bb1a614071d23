- primary: [hip_flexors, glutes]
  secondary: [abductors, adductors]
  logging: time
  equipment: body_weight
  steps:
    - Swing one leg forward and back, a little higher each time.
  exercises:
    forward-leg-swings:
      name: Forward Leg Swings
      aliases: [Leg Swings]
      primary: [hamstrings, hip_flexors]
      secondary: [glutes]
      setup: Stand side-on to a support and hold it with one hand.
    lateral-leg-swings:
      name: Lateral Leg Swings
      aliases: [Side-to-Side Leg Swings]
      primary: [adductors, abductors]
      secondary: [glutes]
      setup: Face a support and hold it with both hands.
      steps:
        - Swing one leg across your body and out to the side.
    hip-circles:
      name: Hip Circles
      secondary: [obliques, lower_back]
      setup: Stand shoulder-width with your hands on your hips.
      steps:
        - Draw wide, slow circles with your hips.
        - Go both ways.
    hip-cars:
      name: Hip CARs
      aliases: [Hip Controlled Articular Rotation]
      setup: Start on all fours with your back still.
      steps:
        - Draw one knee forward, out to the side and around behind you.
        - Retrace the circle slowly.
    standing-hip-opener:
      name: Standing Hip Opener
      aliases: [Open the Gate]
      primary: [hip_flexors, adductors]
      secondary: [abductors, glutes]
      setup: Stand tall and lift one knee to hip height.
      steps:
        - Circle it out to the side and put the foot down.
        - Change legs.
    90-90-hip-switch:
      name: 90-90 Hip Switch
      aliases: [Shin Box]
      primary: [glutes]
      secondary: [abductors, adductors, hip_flexors]
      setup: Sit with your feet wide and both bent knees dropped to one side.
      steps:
        - Lift your knees and turn them over to the other side, keeping your heels in place.
    worlds-greatest-stretch:
      name: World's Greatest Stretch
      aliases: [Spiderman Lunge with Rotation]
      primary: [hip_flexors, upper_back]
      secondary: [hamstrings, adductors, glutes, obliques]
      setup: Step into a long lunge with both hands inside your front foot.
      steps:
        - Lower your inside elbow toward the floor, then turn and reach that arm up.
        - Put the hand down, straighten your front leg and change sides.
    walking-knee-hug:
      name: Walking Knee Hug
      primary: [glutes]
      secondary: [hamstrings, calves]
      setup: Stand tall with a clear path ahead.
      steps:
        - Pull one knee to your chest.
        - Let go, step forward and change legs.
    frankenstein-walk:
      name: Frankenstein Walk
      aliases: [Toy Soldier, Straight-Leg March]
      primary: [hamstrings]
      secondary: [hip_flexors]
      setup: Stand tall with your arms straight ahead.
      steps:
        - Walk forward, kicking each straight leg up toward your hands.
    inchworm:
      name: Inchworm
      aliases: [Plank Walkout]
      primary: [hamstrings, abs]
      secondary: [front_delts, calves]
      setup: Stand with your legs almost straight and put your hands on the floor.
      steps:
        - Walk your hands out to a plank.
        - Walk them back and stand.
    squat-to-stand:
      name: Squat-to-Stand
      primary: [hamstrings, adductors]
      secondary: [glutes, upper_back]
      setup: Stand shoulder-width, bend over and hold your toes.
      steps:
        - Pull your hips down into a deep squat and lift your chest.
        - Raise your hips again without letting go.
