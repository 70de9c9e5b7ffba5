import type { ShadedMesh } from '@/mesh/shading';
import { arrayBuffer } from './arrayBuffers';

export interface MeshBuffers {
  readonly positions: GPUBuffer;
  readonly normals: GPUBuffer;
  readonly uvs: GPUBuffer;
  /** uint32. */
  readonly indices: GPUBuffer;
  readonly indexCount: number;
}

/** Position, normal and UV, at locations and in slots 0, 1 and 2. */
export const MESH_VERTEX_LAYOUT: GPUVertexBufferLayout[] = [
  { arrayStride: 12, attributes: [{ shaderLocation: 0, offset: 0, format: 'float32x3' }] },
  { arrayStride: 12, attributes: [{ shaderLocation: 1, offset: 0, format: 'float32x3' }] },
  { arrayStride: 8, attributes: [{ shaderLocation: 2, offset: 0, format: 'float32x2' }] },
];

/** Cached. Ask again for each pass, as the buffers of a mesh that is no longer drawn are freed. */
export function meshBuffers(device: GPUDevice, shaded: ShadedMesh): MeshBuffers {
  return {
    positions: arrayBuffer(device, shaded.positions),
    normals: arrayBuffer(device, shaded.normals),
    uvs: arrayBuffer(device, shaded.uvs),
    indices: arrayBuffer(device, shaded.indices),
    indexCount: shaded.indices.length,
  };
}

export function bindMesh(pass: GPURenderPassEncoder, buffers: MeshBuffers): void {
  pass.setVertexBuffer(0, buffers.positions);
  pass.setVertexBuffer(1, buffers.normals);
  pass.setVertexBuffer(2, buffers.uvs);
  pass.setIndexBuffer(buffers.indices, 'uint32');
}
