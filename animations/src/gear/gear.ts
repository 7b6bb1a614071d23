import type { Box3, Vector3 } from 'three';
import type { Arm, Body, Side } from '../body/body';
import { gripOf } from '../body/hand';
import type { SharedGrip } from '../body/pose';
import { centreOf } from '../space';
import type { Step } from '../vocabulary/recipe';
import type { Shape } from './shapes';

/** What equipment is fitted to. Whatever stands still should use `start`, `end` or `bounds`. */
export interface View {
  body: Body;
  /** From 0 to 1. */
  progress: number;
  start: Body;
  /** The far end of the movement, or halfway round a cycle. */
  end: Body;
  bodies: Body[];
  /** Holds the body in every frame. */
  bounds: Box3;
  workingArms: Side[];
  workingLegs: Side[];
}

export type Draw = (view: View) => (Shape | Shape[])[];

export interface Gear {
  /** Tells loops apart. A load's name starts with its kind of equipment in the catalogue. */
  name: string;
  role: 'load' | 'station' | 'prop';
  draw: Draw;
}

function equip(gear: Gear): Step {
  return (movement) => {
    const kept = movement.gear.filter(({ role }) => role === 'prop' || role !== gear.role);
    return { ...movement, gear: [...kept, gear] };
  };
}

/** What is lifted. It replaces an earlier load. */
export function load(name: string, draw: Draw, grip: SharedGrip = {}): Step {
  return (movement) => ({ ...equip({ name, role: 'load', draw })(movement), grip });
}

/** What the body sits, lies or hangs on. It replaces an earlier station. */
export function station(name: string, draw: Draw): Step {
  return equip({ name, role: 'station', draw });
}

/** Anything else in the picture. Props add up. */
export function prop(name: string, draw: Draw): Step {
  return equip({ name, role: 'prop', draw });
}

/** Adds a second load or station, such as a band beside a barbell. */
export function also(extra: Step): Step {
  return (movement) => {
    const added = extra({ ...movement, gear: [] }).gear.map((gear): Gear => ({
      ...gear,
      role: 'prop',
    }));
    return { ...movement, gear: [...movement.gear, ...added] };
  };
}

/** Takes away the load, the station or every prop. */
export function without(role: Gear['role']): Step {
  return (movement) => ({
    ...movement,
    gear: movement.gear.filter((gear) => gear.role !== role),
    grip: role === 'load' ? {} : movement.grip,
  });
}

export function loadedArms(view: View, body = view.body): Arm[] {
  return view.workingArms.map((side) => body.arms[side]);
}

/** Midway between the working hands, or in the one working hand. */
export function heldAt(view: View, body = view.body): Vector3 {
  return centreOf(loadedArms(view, body).map(gripOf));
}
