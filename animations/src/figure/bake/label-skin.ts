import { MathUtils } from 'three';
import type { Vector3 } from 'three';
import { between, point, towards } from '../../space';
import { DELT_HEADS, OUTLINES, RIGHT_SIDE } from './muscle-outlines';
import type { Chart } from './muscle-outlines';
import { jointOf } from './read-mesh';
import type { BodyMesh } from './read-mesh';

type ChartPoint = [across: number, along: number];
type ChartPoints = Partial<Record<Chart, ChartPoint>>;
type ArmJoints = Record<'shoulder' | 'elbow' | 'wrist', Vector3>;

const ARMPIT_OUT_M = 0.228;
const LEG_TOP_M = 1.05;
const SHORTS_M = { hem: 0.775, waist: 1.025 };
const LEG_CENTRE_LINE = [
  point(0.205, -1, 0),
  point(0.205, 0.1, 0),
  point(0.18, 0.4, -0.012),
  point(0.145, 0.55, 0.02),
  point(0.12, 0.75, 0.04),
  point(0.095, 0.95, 0.02),
  point(0.09, 2, 0.03),
];
const POLYGONS = OUTLINES.map(([, , points]) =>
  points.split(' ').map((pair) => pair.split(',').map(Number)),
);

function holds(polygon: number[][], [across, along]: ChartPoint): boolean {
  const crossings = polygon.filter(([fromAcross, fromAlong], index) => {
    const [toAcross, toAlong] = polygon[(index + 1) % polygon.length];
    const straddles = fromAlong > along !== toAlong > along;
    return (
      straddles && across < MathUtils.mapLinear(along, fromAlong, toAlong, fromAcross, toAcross)
    );
  });
  return crossings.length % 2 === 1;
}

function isOnArm(spot: Vector3): boolean {
  return Math.abs(spot.x) > ARMPIT_OUT_M && spot.y > 0.9;
}

function armChart(spot: Vector3, { shoulder, elbow, wrist }: ArmJoints): ChartPoints {
  const upper = towards(shoulder, elbow);
  const lower = towards(elbow, wrist);
  const outer = lower.clone().cross(upper).normalize();
  const isUpper = towards(elbow, spot).dot(between(upper, lower)) < 0;
  const [from, to, axis] = isUpper ? [shoulder, elbow, upper] : [elbow, wrist, lower];
  const offset = spot.clone().sub(from);
  const round = Math.atan2(offset.dot(outer), offset.dot(axis.clone().cross(outer)));
  const percent = (100 * offset.dot(axis)) / from.distanceTo(to);
  return { [isUpper ? 'upperArm' : 'forearm']: [MathUtils.radToDeg(round), percent] };
}

function legChart(spot: Vector3): ChartPoint {
  const index = LEG_CENTRE_LINE.findIndex((centre) => centre.y > spot.y);
  const [below, above] = LEG_CENTRE_LINE.slice(index - 1);
  const centre = between(below, above, MathUtils.inverseLerp(below.y, above.y, spot.y));
  return [MathUtils.radToDeg(Math.atan2(spot.x - centre.x, spot.z - centre.z)), spot.y * 100];
}

function chartsOf(spot: Vector3, arm: ArmJoints): ChartPoints {
  const flat: ChartPoint = [spot.x * 100, spot.y * 100];
  const isFront = spot.z > (spot.y > 1.5 ? 0.012 : 0.02);
  const isFace = spot.y > 1.56 && spot.z > 0.07;
  if (isFace) return {};
  if (isOnArm(spot)) return { [isFront ? 'front' : 'back']: flat, ...armChart(spot, arm) };
  const leg = spot.y < LEG_TOP_M ? legChart(spot) : undefined;
  return isFront ? { front: flat, trunkFront: flat, leg } : { back: flat, trunkBack: flat, leg };
}

function deltLabel(spot: Vector3): number {
  // The three heads narrow to one tendon on the upper arm.
  const depth = (spot.z - 0.008) / MathUtils.clamp((spot.y - 1.33) / 0.1, 0.15, 1);
  if (depth > 0.034) return 1 + DELT_HEADS.indexOf('front_delts');
  return 1 + DELT_HEADS.indexOf(depth < -0.044 ? 'rear_delts' : 'side_delts');
}

export function isUnderShorts(spot: Vector3): boolean {
  return spot.y > SHORTS_M.hem && spot.y < SHORTS_M.waist && !isOnArm(spot);
}

/** Gives the label of any point on the resting skin. */
export function skinLabeller(mesh: BodyMesh): (spot: Vector3) => number {
  const [shoulder, elbow, wrist] = ['upperarm01.L', 'lowerarm01.L', 'wrist.L'].map((bone) =>
    jointOf(mesh, bone),
  );
  return (spot) => {
    const onLeft = point(Math.abs(spot.x) + 1e-6, spot.y, spot.z);
    const charts = chartsOf(onLeft, { shoulder, elbow, wrist });
    const index = OUTLINES.findIndex(([, chart], outline) => {
      const place = charts[chart];
      // Outlines on the back of a limb run past 180 degrees.
      return (
        place &&
        (holds(POLYGONS[outline], place) || holds(POLYGONS[outline], [place[0] + 360, place[1]]))
      );
    });
    if (index < 0) return 0;
    const isDelt = OUTLINES[index][0].includes('side_delts');
    return (
      (isDelt ? deltLabel(onLeft) : 1 + DELT_HEADS.length + index) + (spot.x < 0 ? RIGHT_SIDE : 0)
    );
  };
}
