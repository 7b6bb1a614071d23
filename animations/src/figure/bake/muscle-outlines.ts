import type { Muscle } from '../../catalogue/schema';

/**
 * Where an outline is drawn, on the left half of the resting body.
 * - front, back: centimetres across and up. The trunk charts leave out the arms.
 * - leg: degrees round the leg and centimetres up.
 * - upperArm, forearm: degrees round the arm and percent along it.
 */
export type Chart = 'front' | 'back' | 'trunkFront' | 'trunkBack' | 'leg' | 'upperArm' | 'forearm';

/** The first outline that holds a point labels it. */
export const OUTLINES: [shows: Muscle[], chart: Chart, points: string][] = [
  [['side_delts'], 'front', '14,149 20,151 25,154 37,144 35.5,133 32,133.5 26,138 20,142.5'],
  [['side_delts'], 'back', '13,146 20,150.5 25,154 37,144 35.5,133 31,134.5 24,138.5 18,142'],
  [['chest'], 'front', '0,146 6,147.5 14,149 20,142.5 25,138.5 12,140.5 0,140'],
  [['chest'], 'front', '0,140 12,140.5 25,138.5 21,135 17,129.5 11,127.3 4,128 0,130'],
  [['biceps'], 'upperArm', '-75,5 48,5 48,70 20,102 -40,102 -75,80'],
  [['biceps'], 'upperArm', '48,30 95,40 90,80 20,102 48,70'],
  [['triceps'], 'upperArm', '95,10 175,10 170,72 130,88 90,80'],
  [['triceps'], 'upperArm', '175,0 285,0 285,85 215,95 170,72'],
  [['forearms'], 'upperArm', '20,102 90,80 110,90 110,130 10,130'],
  [['forearms'], 'forearm', '-20,-20 70,-20 55,45 25,82 -10,82'],
  [['forearms'], 'forearm', '70,-20 125,0 100,84 25,82 55,45'],
  [['forearms'], 'forearm', '125,0 175,12 170,84 100,84'],
  [['forearms'], 'forearm', '185,10 265,0 265,82 190,82'],
  [['forearms'], 'forearm', '265,0 340,0 350,82 265,82'],
  [['neck'], 'trunkFront', '0.8,148.5 4,149 7.5,160 7,163 5,158'],
  [['traps'], 'trunkFront', '6,159 8,160 20,154 20,151 14,150.5 7.5,152.5'],
  [['abs'], 'trunkFront', '0,130 4,128 8,127.5 8,121.5 0,122.3'],
  [['abs'], 'trunkFront', '0,122.3 8,121.5 7.8,115.3 0,115.8'],
  [['abs'], 'trunkFront', '0,115.8 7.8,115.3 7.5,109 0,109'],
  [['abs'], 'trunkFront', '0,109 7.5,109 6,100 3,94.5 0,94'],
  [['lats'], 'trunkFront', '19.5,133 24,136 24,126 15,118 17.5,126'],
  [['serratus'], 'trunkFront', '11,127.5 17,130 19.5,133 17.5,126 15,120 12,123'],
  [['obliques'], 'trunkFront', '8,128 11,127.5 12,123 15,120 20,118 20,106 13,103 6,98 7.5,109'],
  [['neck'], 'trunkBack', '0,165 5,164 7,158.5 0,157'],
  [['traps'], 'trunkBack', '0,164 4,163 8,158 20,154 20,150.5 13,146 0,149'],
  [['traps', 'upper_back'], 'trunkBack', '0,149 13,146 9,138 5,129 0,121'],
  [['upper_back', 'rotator_cuff'], 'back', '13,146 18,142 23,139 16,137 8.5,136.5'],
  [['upper_back', 'rotator_cuff'], 'back', '8.5,136.5 16,137 23,139 22.5,135 15,132.5 7.5,134.5'],
  [['lats'], 'trunkBack', '7.5,134.5 15,132.5 22.5,135 26,130 17,115 10,109 6.5,115 2.5,125'],
  [['lower_back'], 'trunkBack', '0,121 2.5,125 6.5,115 9,108 5,103.5 0,99'],
  [['obliques'], 'trunkBack', '10,109 17,115 20,106 12,106'],
  [['abductors', 'glutes'], 'back', '6,104.5 12,106 21,105 22,89 17.5,90 17,95 14,100'],
  [['glutes'], 'back', '0,99 6,104.5 14,100 18,93 16.5,86.5 9,85.5 0,88'],
  [['hip_flexors', 'abductors'], 'leg', '35,102 92,104 92,92 70,85 40,91'],
  [['quads'], 'leg', '12,97 35,92 40,78 25,63 8,59 -10,63 -22,78 -10,90'],
  [['quads'], 'leg', '35,92 70,86 105,84 112,70 90,59 45,57 25,63 40,78'],
  [['quads'], 'leg', '-22,80 -10,63 -10,57 -45,54.5 -78,59 -62,69'],
  [['adductors'], 'leg', '-18,94 -28,80 -68,69 -88,58 -125,64 -135,88 -70,90'],
  [['hamstrings'], 'leg', '118,87 178,87 178,64 145,53 120,56 120,70'],
  [['hamstrings'], 'leg', '178,87 225,88 235,64 240,54 210,53 178,64'],
  [['calves'], 'leg', '105,47 140,52 180,50 180,33 145,30 110,36'],
  [['calves'], 'leg', '180,50 220,52 275,46 280,34 230,27.5 180,33'],
  [
    ['calves'],
    'leg',
    '95,42 110,36 145,30 180,33 230,27.5 280,34 275,17 210,15 180,21 150,15 110,17',
  ],
  [['shins'], 'leg', '10,48 60,48 55,28 25,13 0,15'],
  [['shins'], 'leg', '60,48 100,47 95,35 105,16 70,14 55,28'],
];

/** The shoulder cap is outlined whole, then cut by depth into these three heads. */
export const DELT_HEADS: Muscle[] = ['front_delts', 'side_delts', 'rear_delts'];

/** The muscles that each label stands for. Label 0 is plain skin. */
export const LABEL_MUSCLES: Muscle[][] = [
  [],
  ...DELT_HEADS.map((head) => [head]),
  ...OUTLINES.map(([shows]) => shows),
];

/** Flags added to a label. */
export const RIGHT_SIDE = 64;
export const UNDER_SHORTS = 128;
