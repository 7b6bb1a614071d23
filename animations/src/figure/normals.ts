/** Smooth unit normals. Three.js's own version is several times slower, and this runs per frame. */
export function vertexNormals(positions: Float32Array, triangles: Uint16Array): Float32Array {
  const normals = new Float32Array(positions.length);
  for (let corner = 0; corner < triangles.length; corner += 3) {
    const first = triangles[corner] * 3;
    const second = triangles[corner + 1] * 3;
    const third = triangles[corner + 2] * 3;
    for (let axis = 0, next = 1, last = 2; axis < 3; next = last, last = axis, axis++) {
      const cross =
        (positions[second + next] - positions[first + next]) *
          (positions[third + last] - positions[first + last]) -
        (positions[second + last] - positions[first + last]) *
          (positions[third + next] - positions[first + next]);
      normals[first + axis] += cross;
      normals[second + axis] += cross;
      normals[third + axis] += cross;
    }
  }
  for (let start = 0; start < normals.length; start += 3) {
    const length = Math.sqrt(
      normals[start] ** 2 + normals[start + 1] ** 2 + normals[start + 2] ** 2,
    );
    for (let axis = 0; axis < 3; axis++) normals[start + axis] /= length;
  }
  return normals;
}
