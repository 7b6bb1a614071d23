export interface Timing {
  kind: 'outAndBack' | 'hold' | 'oneWay' | 'cycle';
  /** How long the moving part of the loop takes, where the usual pace does not suit. */
  seconds?: number;
  /** The right limbs run half a cycle behind the left. */
  isStriding?: boolean;
  /** The movement is played again in mirror image. */
  isBothSides?: boolean;
}

export interface Timeline {
  /** The different pictures. */
  moments: { progress: number; isMirrored: boolean }[];
  /** The order in which they are shown. */
  playback: { moment: number; delayMs: number }[];
}

const FRAME_MS = 85;
const PAUSE_MS = 300;
const HOLD_MS = 2000;
/** Steps from start to end. A loop that shows both sides takes fewer for each, to stay small. */
const STEPS = { outAndBack: 11, hold: 8, oneWay: 21, cycle: 20 };
const BOTH_SIDES_SHARE = 0.6;
const FEWEST_STEPS_A_PHASE = 3;

function upTo(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

function eased(share: number): number {
  return (share + (1 - Math.cos(share * Math.PI)) / 2) / 2;
}

function oneSide(timing: Timing, poseCount: number): Timeline {
  const { kind, seconds } = timing;
  const isCycle = kind === 'cycle';
  const spans = Math.max(1, isCycle ? poseCount : poseCount - 1);
  const detail = timing.isBothSides ? BOTH_SIDES_SHARE : 1;
  // Whole steps a span, so that every phase is itself drawn.
  const stepsASpan = Math.max(FEWEST_STEPS_A_PHASE, Math.round((STEPS[kind] * detail) / spans));
  const steps = stepsASpan * spans;
  const outward = upTo(isCycle ? steps : steps + 1);
  const order =
    isCycle || kind === 'oneWay' ? outward : [...outward, ...outward.slice(1, -1).reverse()];
  const frameMs = Math.round(
    seconds === undefined ? FRAME_MS / Math.sqrt(detail) : (seconds * 1000) / order.length,
  );
  const delayAt = (moment: number): number => {
    if (moment === steps) return kind === 'hold' ? HOLD_MS : PAUSE_MS;
    return moment === 0 && !isCycle ? PAUSE_MS : frameMs;
  };
  return {
    moments: outward.map((step) => ({
      progress: isCycle || spans > 1 ? step / steps : eased(step / steps),
      isMirrored: false,
    })),
    playback: order.map((moment) => ({ moment, delayMs: delayAt(moment) })),
  };
}

export function timelineOf(timing: Timing, poseCount: number): Timeline {
  const { moments, playback } = oneSide(timing, poseCount);
  if (!timing.isBothSides) return { moments, playback };
  return {
    moments: [...moments, ...moments.map((moment) => ({ ...moment, isMirrored: true }))],
    playback: [
      ...playback,
      ...playback.map((shown) => ({ ...shown, moment: shown.moment + moments.length })),
    ],
  };
}
