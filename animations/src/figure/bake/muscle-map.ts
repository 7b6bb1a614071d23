import { Box3, Triangle, Vector3 } from 'three';
import { isUnderShorts, skinLabeller } from './label-skin';
import { UNDER_SHORTS } from './muscle-outlines';
import type { BodyMesh } from './read-mesh';

export const MAP_SIZE = 1024;
const SAMPLE_SPACING_M = 0.004;
const VOTE_RADIUS_M = 0.022;
const SEAM_PADDING_TEXELS = 4;
const CELLS_A_SIDE = 256;
const NEIGHBOUR_CELLS = [-1, 0, 1].flatMap((across) =>
  [-1, 0, 1].flatMap((up) =>
    [-1, 0, 1].map((deep) => (across * CELLS_A_SIDE + up) * CELLS_A_SIDE + deep),
  ),
);

export interface MuscleMap {
  labels: Uint8Array;
  /** How clearly the label won, 0 to 255. It falls to nothing in the groove between muscles. */
  leads: Uint8Array;
}

type SampleGrid = Map<number, { spot: Vector3; label: number; area: number }[]>;

function cellOf(spot: Vector3): number {
  const cell = spot.clone().divideScalar(VOTE_RADIUS_M).floor();
  return (cell.x * CELLS_A_SIDE + cell.y) * CELLS_A_SIDE + cell.z;
}

function spotIn(face: Triangle, second: number, third: number): Vector3 {
  return face.a
    .clone()
    .multiplyScalar(1 - second - third)
    .addScaledVector(face.b, second)
    .addScaledVector(face.c, third);
}

function facesOf(mesh: BodyMesh): { onSkin: Triangle; onMap: Triangle }[] {
  const position = (corner: number): Vector3 =>
    new Vector3().fromArray(mesh.positions, mesh.triangles[corner] * 3);
  const texel = (corner: number): Vector3 =>
    new Vector3(mesh.uvs[corner * 2], mesh.uvs[corner * 2 + 1], 0).multiplyScalar(MAP_SIZE);
  return Array.from({ length: mesh.triangles.length / 3 }, (_, face) => {
    const corners = [face * 3, face * 3 + 1, face * 3 + 2];
    return {
      onSkin: new Triangle(...corners.map(position)),
      onMap: new Triangle(...corners.map(texel)),
    };
  });
}

function sampleSkin(faces: Triangle[], labelAt: (spot: Vector3) => number): SampleGrid {
  const grid: SampleGrid = new Map();
  for (const face of faces) {
    const steps = Math.ceil(Math.sqrt(2 * face.getArea()) / SAMPLE_SPACING_M);
    const area = face.getArea() / (steps * (steps + 1));
    for (let row = 0; row < steps; row++) {
      for (let column = 0; row + column < steps; column++) {
        const spot = spotIn(face, (row + 1 / 3) / steps, (column + 1 / 3) / steps);
        const samples = grid.get(cellOf(spot)) ?? [];
        samples.push({ spot, label: labelAt(spot), area });
        grid.set(cellOf(spot), samples);
      }
    }
  }
  return grid;
}

const votes = new Float64Array(UNDER_SHORTS);

function vote(grid: SampleGrid, spot: Vector3): { label: number; lead: number } {
  votes.fill(0);
  const cell = cellOf(spot);
  for (const neighbour of NEIGHBOUR_CELLS) {
    for (const sample of grid.get(cell + neighbour) ?? []) {
      const nearness = 1 - sample.spot.distanceToSquared(spot) / VOTE_RADIUS_M ** 2;
      if (nearness > 0) votes[sample.label] += nearness * nearness * sample.area;
    }
  }
  let label = 0;
  let runnerUp = 0;
  for (let other = 1; other < votes.length; other++) {
    runnerUp = Math.max(runnerUp, Math.min(votes[other], votes[label]));
    if (votes[other] > votes[label]) label = other;
  }
  return { label, lead: (votes[label] - runnerUp) / (votes[label] + runnerUp) };
}

/** Spreads each island's edge outwards, so that no seam shows on the skin. */
function padSeams({ labels, leads }: MuscleMap, painted: Uint8Array): void {
  const steps = [1, -1, MAP_SIZE, -MAP_SIZE];
  for (let pass = 0; pass < SEAM_PADDING_TEXELS; pass++) {
    const before = painted.slice();
    for (let texel = 0; texel < before.length; texel++) {
      const step = before[texel] ? undefined : steps.find((each) => before[texel + each]);
      if (step === undefined) continue;
      labels[texel] = labels[texel + step];
      leads[texel] = leads[texel + step];
      painted[texel] = 1;
    }
  }
}

export function bakeMuscleMap(mesh: BodyMesh): MuscleMap {
  const faces = facesOf(mesh);
  const grid = sampleSkin(
    faces.map(({ onSkin }) => onSkin),
    skinLabeller(mesh),
  );
  const map = {
    labels: new Uint8Array(MAP_SIZE ** 2),
    leads: new Uint8Array(MAP_SIZE ** 2).fill(255),
  };
  const painted = new Uint8Array(MAP_SIZE ** 2);
  for (const { onSkin, onMap } of faces) {
    const { min, max } = new Box3().setFromPoints([onMap.a, onMap.b, onMap.c]);
    for (let row = Math.ceil(min.y); row <= max.y; row++) {
      for (let column = Math.ceil(min.x); column <= max.x; column++) {
        const shares = onMap.getBarycoord(new Vector3(column, row, 0), new Vector3());
        if (!shares || Math.min(shares.x, shares.y, shares.z) < 0) continue;
        const spot = spotIn(onSkin, shares.y, shares.z);
        const { label, lead } = vote(grid, spot);
        const texel = row * MAP_SIZE + column;
        map.labels[texel] = label + (isUnderShorts(spot) ? UNDER_SHORTS : 0);
        map.leads[texel] = lead * 255;
        painted[texel] = 1;
      }
    }
  }
  padSeams(map, painted);
  return map;
}
