import { Box3, Vector3 } from 'three';
import type { Vector3Tuple } from 'three';
import { centreOf } from '../../space';
import { morph, readMeshJson } from './morph';

const HEIGHT_M = 1.8;
/** A face is a type, four vertices, a material and four UVs. */
const FACE = { length: 10, vertices: 1, material: 5, uvs: 6 };
const QUAD_AS_TRIANGLES = [0, 1, 2, 0, 2, 3];
const POSED_BONE =
  /^(root|spine0[1-4]|neck0[12]|head|clavicle|shoulder01|(upper|lower)(arm0.|leg01)|wrist|finger|foot|toe3-1)/;

interface Model {
  vertices: number[];
  faces: number[];
  uvs: number[][];
  materials: { DbgName: string }[];
  bones: { name: string }[];
  skinIndices: number[];
  skinWeights: number[];
}

interface Rig {
  bones: Record<string, { parent: string; head: string; tail: string }>;
  joints: Record<string, number[]>;
}

export interface BodyMesh {
  positions: Float32Array;
  triangles: Uint16Array;
  /** Two numbers for each corner of each triangle. */
  uvs: Float32Array;
  bones: { name: string; head: Vector3Tuple; tail: Vector3Tuple }[];
  /** Four for each vertex, heaviest first. */
  skinBones: Uint8Array;
  skinWeights: Float32Array;
}

function readCorners(model: Model): { vertex: number; uv: number[] }[] {
  const corners = [];
  for (let face = 0; face < model.faces.length; face += FACE.length) {
    const material = model.materials[model.faces[face + FACE.material]].DbgName;
    const isEye = /helper-.-eye$/.test(material);
    if (material !== 'body' && !isEye) continue;
    for (const corner of QUAD_AS_TRIANGLES) {
      const uvStart = model.faces[face + FACE.uvs + corner] * 2;
      // The eyes' own UVs overlap the body's, so they take an unused corner of the map.
      const uv = isEye ? [0.002, 0.997] : model.uvs[0].slice(uvStart, uvStart + 2);
      corners.push({ vertex: model.faces[face + FACE.vertices + corner], uv });
    }
  }
  return corners;
}

/** Bones that are never posed, such as the face's, follow their parent. The toes bend as one. */
function posedBone(rig: Rig, name: string): string {
  if (name.startsWith('toe')) return `toe3-1${name.slice(-2)}`;
  return POSED_BONE.test(name) ? name : posedBone(rig, rig.bones[name].parent);
}

function influencesOn(vertex: number, model: Model, rig: Rig): { bone: string; weight: number }[] {
  const weights = model.skinWeights.slice(vertex * 4, vertex * 4 + 4);
  const total = weights.reduce((sum, weight) => sum + weight);
  return weights
    .map((weight, slot) => {
      const { name } = model.bones[model.skinIndices[vertex * 4 + slot]];
      return { bone: posedBone(rig, name.replace('____head', '')), weight: weight / total };
    })
    .sort((first, second) => second.weight - first.weight);
}

export function readMesh(): BodyMesh {
  const model = readMeshJson('public/data/models/human_full_size.json') as Model;
  const rig = readMeshJson('src/json/rigs/default.json') as Rig;
  const coordinates = morph(model.vertices);
  const corners = readCorners(model);
  const kept = [...new Set(corners.map(({ vertex }) => vertex))];
  const newIndex = new Map(kept.map((vertex, index) => [vertex, index]));

  const unscaled = (vertex: number): Vector3 => new Vector3().fromArray(coordinates, vertex * 3);
  const { min, max } = new Box3().setFromPoints(kept.map(unscaled));
  const soles = new Vector3(0, min.y, 0);
  const scaled = (vertex: number): Vector3 =>
    unscaled(vertex)
      .sub(soles)
      .multiplyScalar(HEIGHT_M / (max.y - min.y));
  const joint = (name: string): Vector3Tuple => centreOf(rig.joints[name].map(scaled)).toArray();

  const boneNames = Object.keys(rig.bones).filter((name) => POSED_BONE.test(name));
  const influences = kept.flatMap((vertex) => influencesOn(vertex, model, rig));
  return {
    positions: Float32Array.from(kept.flatMap((vertex) => scaled(vertex).toArray())),
    triangles: Uint16Array.from(corners, ({ vertex }) => newIndex.get(vertex) ?? 0),
    uvs: Float32Array.from(corners.flatMap(({ uv }) => uv)),
    bones: boneNames.map((name) => ({
      name,
      head: joint(rig.bones[name].head),
      tail: joint(rig.bones[name].tail),
    })),
    skinBones: Uint8Array.from(influences, ({ bone }) => boneNames.indexOf(bone)),
    skinWeights: Float32Array.from(influences, ({ weight }) => weight),
  };
}

export function jointOf(mesh: BodyMesh, boneName: string, end: 'head' | 'tail' = 'head'): Vector3 {
  const bone = mesh.bones.find(({ name }) => name === boneName);
  if (!bone) throw new Error(`The figure has no bone called ${boneName}.`);
  return new Vector3(...bone[end]);
}
