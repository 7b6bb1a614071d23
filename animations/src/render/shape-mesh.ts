import { Matrix4, Vector3 } from 'three';
import type { Shape } from '../gear/shapes';
import { remember } from '../remember';

export interface Mesh {
  positions: Float32Array;
  normals: Float32Array;
  triangles: Uint16Array;
  uvs?: Float32Array;
}

/** Each vertex is a corner of the shape's sharp-edged core, pushed out along its normal by the rounding. */
interface Template {
  corners: Vector3[];
  normals: Vector3[];
  triangles: Uint16Array;
}

const QUARTER_TURN = Math.PI / 2;
const THIN_ROD_M = 0.035;

function quarterArc(start: number, steps: number): number[] {
  return Array.from({ length: steps + 1 }, (_, step) => (start + step / steps) * QUARTER_TURN);
}

function buildTemplate(form: Shape['form'], aroundSteps: number, edgeSteps: number): Template {
  const columns = [0, 1, 2, 3].flatMap((quarter) =>
    quarterArc(quarter, aroundSteps).map((angle) => ({
      angle,
      coreAngle: form === 'box' ? (quarter + 0.5) * QUARTER_TURN : angle,
    })),
  );
  const coreRadius = form === 'box' ? Math.SQRT2 : 1;
  const rows = [
    { fromTop: 0, height: 1, radius: 0 },
    ...quarterArc(0, edgeSteps).map((fromTop) => ({ fromTop, height: 1, radius: coreRadius })),
    ...quarterArc(1, edgeSteps).map((fromTop) => ({ fromTop, height: -1, radius: coreRadius })),
    { fromTop: Math.PI, height: -1, radius: 0 },
  ];
  const triangles = rows.slice(1).flatMap((_, row) =>
    columns.flatMap((__, column) => {
      const here = row * columns.length + column;
      const next = row * columns.length + ((column + 1) % columns.length);
      return [
        here,
        here + columns.length,
        next,
        next,
        here + columns.length,
        next + columns.length,
      ];
    }),
  );
  return {
    corners: rows.flatMap(({ radius, height }) =>
      columns.map(({ coreAngle }) =>
        new Vector3().setFromCylindricalCoords(radius, coreAngle, height),
      ),
    ),
    normals: rows.flatMap(({ fromTop }) =>
      columns.map(({ angle }) => new Vector3().setFromSphericalCoords(1, fromTop, angle)),
    ),
    triangles: Uint16Array.from(triangles),
  };
}

const templates = new Map<string, Template>();

function templateFor({ form, halfSize, rounding }: Shape): Template {
  const aroundSteps = form === 'cylinder' && halfSize.x > THIN_ROD_M ? 9 : 2;
  const edgeSteps = rounding > THIN_ROD_M ? 9 : 2;
  return remember(templates, `${form} ${aroundSteps} ${edgeSteps}`, () =>
    buildTemplate(form, aroundSteps, edgeSteps),
  );
}

export function shapeMesh(shape: Shape): Mesh {
  const template = templateFor(shape);
  const positions = new Float32Array(template.corners.length * 3);
  const normals = new Float32Array(positions.length);
  const core = new Matrix4().compose(
    shape.centre,
    shape.rotation,
    shape.halfSize.clone().subScalar(shape.rounding),
  );
  const [position, normal] = [new Vector3(), new Vector3()];
  template.corners.forEach((corner, vertex) => {
    normal
      .copy(template.normals[vertex])
      .applyQuaternion(shape.rotation)
      .toArray(normals, vertex * 3);
    position
      .copy(corner)
      .applyMatrix4(core)
      .addScaledVector(normal, shape.rounding)
      .toArray(positions, vertex * 3);
  });
  return { positions, normals, triangles: template.triangles };
}
