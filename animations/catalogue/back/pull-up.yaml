- primary: [lats]
  secondary: [biceps, upper_back, rear_delts, forearms]
  logging: body_weight
  bodyWeightShare: 1
  equipment: body_weight
  steps:
    - Pull yourself up until your chin is above your hands.
    - Lower yourself until your arms are straight.
  exercises:
    pull-up:
      name: Pull-Up
      aliases: [Weighted Pull-Up, Pullup]
      setup: Hang from a bar with an overhand grip just outside your shoulders.
    wide-grip-pull-up:
      name: Wide-Grip Pull-Up
      aliases: [Wide Pull-Up]
      setup: Hang from a bar with an overhand grip well outside your shoulders.
    chin-up:
      name: Chin-Up
      aliases: [Weighted Chin-Up, Chinup, Underhand Pull-Up]
      setup: Hang from a bar with a shoulder-width grip, palms toward you.
      primary: [lats, biceps]
      secondary: [upper_back, rear_delts, forearms]
    neutral-grip-pull-up:
      name: Neutral-Grip Pull-Up
      aliases: [Hammer-Grip Pull-Up, Parallel-Grip Pull-Up, Neutral-Grip Chin-Up, Neutral Chin-Up]
      setup: Hang from parallel handles with your palms facing each other.
    close-grip-pull-up:
      name: Close-Grip Pull-Up
      aliases: [Narrow Pull-Up]
      setup: Hang from a bar with an overhand grip and your hands almost touching.
    close-grip-chin-up:
      name: Close-Grip Chin-Up
      aliases: [Narrow Chin-Up]
      setup: Hang from a bar with your palms toward you and your hands almost touching.
      primary: [lats, biceps]
      secondary: [upper_back, rear_delts, forearms]
    ring-pull-up:
      name: Ring Pull-Up
      aliases: [Ring Chin-Up]
      setup: Hang from two rings and let them turn freely.
      equipment: suspension
    v-bar-pull-up:
      name: V-Bar Pull-Up
      setup: Hook a V-handle over the bar and hang from it, leaning back a little.
    l-sit-pull-up:
      name: L-Sit Pull-Up
      aliases: [L Pull-Up]
      setup: Hang from a bar overhand and hold your straight legs level in front of you.
      secondary: [biceps, upper_back, forearms, abs, hip_flexors]
    towel-pull-up:
      name: Towel Pull-Up
      setup: Drape two towels over a bar and hang with one in each fist.
      primary: [lats, forearms]
      secondary: [biceps, upper_back, rear_delts]
    chest-to-bar-pull-up:
      name: Chest-to-Bar Pull-Up
      aliases: [C2B Pull-Up]
      setup: Hang from a bar with an overhand grip just outside your shoulders.
      steps:
        - Pull until your chest touches the bar below your collarbones.
        - Lower yourself until your arms are straight.
    behind-the-neck-pull-up:
      name: Behind-the-Neck Pull-Up
      setup: Hang from a bar with a wide overhand grip.
      steps:
        - Pull up with your head in front of the bar until it nears the back of your neck.
        - Lower yourself until your arms are straight.
    sternum-pull-up:
      name: Sternum Pull-Up
      aliases: [Gironda Sternum Pull-Up, Sternum Chin-Up]
      setup: Hang from a bar with your hands shoulder-width apart, palms toward you.
      primary: [lats, upper_back]
      secondary: [biceps, rear_delts, forearms]
      steps:
        - Lean far back as you pull, until your lower chest meets the bar.
        - Lower yourself back to an upright hang.
    commando-pull-up:
      name: Commando Pull-Up
      aliases: [Cliffhanger Pull-Up]
      setup: Hang facing along the bar with one hand just in front of the other.
      steps:
        - Pull up with your head to one side of the bar.
        - Lower yourself and come up on the other side.
    archer-pull-up:
      name: Archer Pull-Up
      setup: Hang from a bar with a very wide overhand grip.
      steps:
        - Pull your chin toward one hand while the other arm straightens along the bar.
        - Lower yourself and change sides.
    typewriter-pull-up:
      name: Typewriter Pull-Up
      setup: Take a wide overhand grip and pull your chin above the bar.
      steps:
        - Stay at that height and slide toward one hand, straightening the other arm.
        - Slide across to the other hand, then return to the middle and lower yourself.
    explosive-pull-up:
      name: Explosive Pull-Up
      aliases: [Waist-to-Bar Pull-Up]
      setup: Hang from a bar overhand with your legs slightly in front of you.
      steps:
        - Pull as fast as you can until the bar is level with your lower ribs.
        - Control the way down to straight arms.
    clapping-pull-up:
      name: Clapping Pull-Up
      aliases: [Plyometric Pull-Up]
      setup: Hang from a bar with an overhand grip just outside your shoulders.
      steps:
        - Pull hard, let go at the top and clap once.
        - Catch the bar with bent arms and lower yourself.
    kipping-pull-up:
      name: Kipping Pull-Up
      setup: Hang from a bar overhand and swing between an arched and a hollow shape.
      secondary: [biceps, upper_back, forearms, abs, hip_flexors]
      steps:
        - From the hollow, drive your hips up and pull your chin over the bar.
        - Push away from the bar into the next swing.
    butterfly-pull-up:
      name: Butterfly Pull-Up
      setup: Hang from a bar overhand and start a swing with your legs together.
      secondary: [biceps, upper_back, forearms, abs, hip_flexors]
      steps:
        - Scoop your legs forward and pull your chin up to bar height.
        - Drop forward under the bar as your legs sweep back, making one smooth circle.
    negative-pull-up:
      name: Negative Pull-Up
      aliases: [Eccentric Pull-Up]
      setup: Step from a box to the top of a pull-up with an overhand grip.
      steps:
        - Lower yourself as slowly as you can until your arms are straight.
        - Use the box to get back to the top.
    jumping-pull-up:
      name: Jumping Pull-Up
      setup: Stand under a bar that you can grip overhand with your feet down.
      secondary: [biceps, upper_back, forearms, quads]
      bodyWeightShare: 0.5
      steps:
        - Bend your knees, then jump and pull your chin over the bar.
        - Lower yourself back onto your feet.
    jackknife-pull-up:
      name: Jackknife Pull-Up
      aliases: [Rack Chin, Rack Pull-Up]
      setup: Hang from a chest-high bar with your heels on a bench and your hips under your shoulders.
      bodyWeightShare: 0.7
    seated-pull-up:
      name: Seated Pull-Up
      aliases: [Foot-Assisted Pull-Up]
      setup: Sit under a low bar with your heels on the floor in front and grip it overhand.
      bodyWeightShare: 0.65
    one-arm-pull-up:
      name: One-Arm Pull-Up
      aliases: [One-Arm Chin-Up, Single-Arm Pull-Up]
      setup: Hang from a bar by one hand with that shoulder pulled down.
      primary: [lats, biceps]
      secondary: [upper_back, forearms, obliques]
      steps:
        - Pull your elbow to your ribs until your chin is above the bar.
        - Lower yourself slowly until your arm is straight.
    scapular-pull-up:
      name: Scapular Pull-Up
      aliases: [Scap Pull-Up, Hanging Scapular Depression]
      setup: Hang from a bar overhand with your shoulders relaxed up by your ears.
      primary: [lats, traps]
      secondary: [upper_back, forearms]
      steps:
        - With straight arms, pull your shoulder blades down to lift your body a little.
        - Sink slowly back into the hang.
    flexed-arm-hang:
      name: Flexed-Arm Hang
      aliases: [Chin-Over-Bar Hold, Pull-Up Hold]
      setup: Step or jump up until your chin is above the bar.
      primary: [lats, biceps]
      secondary: [upper_back, forearms]
      logging: time
      bodyWeightShare: 0
      steps:
        - Hold there with your elbows tight to your sides.
        - Lower yourself slowly when you finish.

- primary: [lats]
  secondary: [biceps, upper_back, rear_delts, forearms]
  logging: assisted
  bodyWeightShare: 1
  equipment: machine
  steps:
    - Pull yourself up until your chin is above your hands.
    - Lower yourself until your arms are straight.
  exercises:
    assisted-pull-up:
      name: Assisted Pull-Up
      setup: Kneel on the machine's pad and take the high handles overhand.
    assisted-chin-up:
      name: Assisted Chin-Up
      setup: Kneel on the machine's pad and take the high handles with your palms toward you.
      primary: [lats, biceps]
      secondary: [upper_back, rear_delts, forearms]
    assisted-neutral-grip-pull-up:
      name: Assisted Neutral-Grip Pull-Up
      setup: Kneel on the machine's pad and take the parallel handles, palms facing each other.
    band-assisted-pull-up:
      name: Band-Assisted Pull-Up
      aliases: [Band Pull-Up, Banded Pull-Up]
      setup: Loop a band over the bar, put a foot in it and hang with an overhand grip.
      equipment: band
    band-assisted-chin-up:
      name: Band-Assisted Chin-Up
      aliases: [Band Chin-Up, Banded Chin-Up]
      setup: Loop a band over the bar, put a foot in it and hang with your palms toward you.
      primary: [lats, biceps]
      secondary: [upper_back, rear_delts, forearms]
      equipment: band
