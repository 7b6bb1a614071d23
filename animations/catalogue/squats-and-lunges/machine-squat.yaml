- primary: [quads]
  secondary: [glutes, adductors]
  logging: weight_reps
  equipment: machine
  steps:
    - Bend your knees as far as you can with your back on the pad and your heels down.
    - Push the platform until your legs are almost straight.
  exercises:
    machine-hack-squat:
      name: Machine Hack Squat
      aliases: [Hack Squat]
      setup: Lean back on the sled with your shoulders under the pads and your feet mid-platform.
    pendulum-squat:
      name: Pendulum Squat
      setup: Set your shoulders under the pads of the swinging arm and your feet mid-platform.
    machine-v-squat:
      name: Machine V-Squat
      aliases: [V-Squat]
      primary: [quads, glutes]
      secondary: [adductors]
      setup: Stand facing out with your back on the pad and your shoulders under the lever's pads.
    lying-machine-squat:
      name: Lying Machine Squat
      aliases: [Supine Squat]
      setup: Lie on the sliding carriage with your shoulders against the pads and feet on the platform.

- primary: [quads, glutes]
  secondary: [adductors, hamstrings]
  logging: weight_reps
  equipment: machine
  steps:
    - Sit your hips back and down until your thighs are level with the platform.
    - Push through your heels to stand up.
  exercises:
    reverse-hack-squat:
      name: Reverse Hack Squat
      setup: Face into the hack squat with your shoulders under the pads.
    reverse-v-squat:
      name: Reverse V-Squat
      setup: Face into the V-squat machine with your shoulders under the pads.
    machine-squat:
      name: Machine Squat
      aliases: [Leverage Squat]
      setup: Stand shoulder-width with your shoulders under the lever's pads.
