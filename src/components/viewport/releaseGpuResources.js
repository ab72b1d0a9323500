/** Frees GPU buffers and the renderer's listeners; the vertex arrays stay for the next mount. */
export function releaseGpuResources(root) {
  root.traverse(object => {
    object.geometry?.dispose();
    object.material?.dispose();
    if (object.isInstancedMesh) {
      object.dispose();
    }
  });
}
