import { Matrix4, Quaternion, Vector3 } from 'three';
import type { Body } from '../body/body';
import { remember } from '../remember';
import { posedBones } from './bones';
import { figure } from './figure';
import { vertexNormals } from './normals';
import { REST_JOINTS } from './rest-pose';

/** Dual quaternions bulge at a bent joint and linear blending collapses it, so they are mixed. */
const DUAL_SHARE = 0.6;
/** Each bone's numbers: its rotation, the dual part, then the same move as a 4 by 4 matrix. */
const BONE = { dual: 4, matrix: 8, length: 24 };
const BONE_INDEX = Object.fromEntries(figure.bones.map(({ name }, index) => [name, index]));
const ALL_VERTICES = Array.from({ length: figure.positions.length / 3 }, (_, vertex) => vertex);
const REST_NORMALS = vertexNormals(figure.positions, figure.triangles);

const packedBodies = new WeakMap<Body, Float32Array>();

function packBones(body: Body): Float32Array {
  return remember(packedBodies, body, () => {
    const packed = new Float32Array(figure.bones.length * BONE.length);
    const [shift, dual, matrix] = [new Vector3(), new Quaternion(), new Matrix4()];
    for (const { name, rotation, position } of posedBones(body)) {
      const start = BONE_INDEX[name] * BONE.length;
      shift.copy(REST_JOINTS[name]).applyQuaternion(rotation).negate().add(position);
      rotation.toArray(packed, start);
      dual
        .set(shift.x / 2, shift.y / 2, shift.z / 2, 0)
        .multiply(rotation)
        .toArray(packed, start + BONE.dual);
      packed.set(
        matrix.makeRotationFromQuaternion(rotation).setPosition(shift).elements,
        start + BONE.matrix,
      );
    }
    return packed;
  });
}

const blend = new Float64Array(BONE.length);

function blendBones(bones: Float32Array, vertex: number): void {
  const { skinBones, skinWeights } = figure;
  const main = skinBones[vertex * 4] * BONE.length;
  for (let part = 0; part < BONE.length; part++) {
    blend[part] = skinWeights[vertex * 4] * bones[main + part];
  }
  for (let slot = 1; slot < 4 && skinWeights[vertex * 4 + slot] > 0; slot++) {
    const weight = skinWeights[vertex * 4 + slot];
    const start = skinBones[vertex * 4 + slot] * BONE.length;
    // A quaternion and its negative are one rotation; blend with the one nearer the main bone's.
    let agreement = 0;
    for (let part = 0; part < BONE.dual; part++) {
      agreement += bones[start + part] * bones[main + part];
    }
    const signed = agreement < 0 ? -weight : weight;
    for (let part = 0; part < BONE.matrix; part++) blend[part] += signed * bones[start + part];
    for (let part = BONE.matrix; part < BONE.length; part++) {
      blend[part] += weight * bones[start + part];
    }
  }
}

/** Posed positions, three numbers a vertex. Written out in numbers because it is the hot loop. */
export function skinVertices(body: Body, vertices: number[] = ALL_VERTICES): Float32Array {
  const bones = packBones(body);
  const rest = figure.positions;
  const posed = new Float32Array(vertices.length * 3);
  const lever = new Float64Array(3);
  for (let index = 0; index < vertices.length; index++) {
    const start = vertices[index] * 3;
    blendBones(bones, vertices[index]);
    const scale = 2 / (blend[0] ** 2 + blend[1] ** 2 + blend[2] ** 2 + blend[3] ** 2);
    for (let axis = 0, next = 1, last = 2; axis < 3; next = last, last = axis, axis++) {
      const cross = blend[next] * rest[start + last] - blend[last] * rest[start + next];
      lever[axis] = cross + blend[3] * rest[start + axis] + blend[BONE.dual + axis];
    }
    for (let axis = 0, next = 1, last = 2; axis < 3; next = last, last = axis, axis++) {
      const cross = blend[next] * lever[last] - blend[last] * lever[next];
      const slide = blend[3] * blend[BONE.dual + axis] - blend[BONE.dual + 3] * blend[axis];
      const dual = rest[start + axis] + scale * (cross + slide);
      const row = BONE.matrix + axis;
      const linear =
        blend[row] * rest[start] +
        blend[row + 4] * rest[start + 1] +
        blend[row + 8] * rest[start + 2] +
        blend[row + 12];
      posed[index * 3 + axis] = linear + DUAL_SHARE * (dual - linear);
    }
  }
  return posed;
}

/** Roughly which way the skin faces at a vertex. */
export function skinNormal(body: Body, vertex: number): Vector3 {
  blendBones(packBones(body), vertex);
  const rotation = new Quaternion().fromArray(blend).normalize();
  return new Vector3().fromArray(REST_NORMALS, vertex * 3).applyQuaternion(rotation);
}
