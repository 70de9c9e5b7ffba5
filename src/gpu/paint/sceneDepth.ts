import type { MeshInstance } from '@/document/scene';
import { bufferFrom } from '@/gpu/buffers';
import { perDevice } from '@/gpu/device';
import { bindMesh, MESH_VERTEX_LAYOUT, meshBuffers } from '@/gpu/viewport/meshBuffers';
import { shadeMesh } from '@/mesh/shading';
import { mat4 } from '@/utils/math';
import type { StrokeView } from './brush';
import { createPipeline, createTarget, runPass } from './passes';
import { SCENE_DEPTH_WGSL } from './sceneDepth.wgsl';

const PLACEMENT_FLOATS = 24;
const PIXELS_PER_POINT = 2;
const LONGEST_SIDE = 2048;

/** What the eye sees during a stroke, so that paint lands on nothing else. */
export interface SceneDepth {
  /** One for each instance, in order. */
  readonly placements: GPUBuffer;
  readonly surfaces: GPUTexture;
  /** The metres that one of its pixels covers, where clip-space W is 1. */
  readonly pixelSpan: number;
}

const pipelineOf = perDevice(device =>
  createPipeline(device, {
    code: SCENE_DEPTH_WGSL,
    vertex: 'project',
    fragment: 'record',
    buffers: MESH_VERTEX_LAYOUT,
    target: { format: 'rg32float' },
    depthStencil: { format: 'depth32float', depthWriteEnabled: true, depthCompare: 'less' },
  }),
);

function packPlacements(instances: readonly MeshInstance[], view: StrokeView): Float32Array {
  const toEye = mat4.inverse(view.eyeMatrix);
  const packed = new Float32Array(instances.length * PLACEMENT_FLOATS);
  instances.forEach(({ matrix }, index) => {
    const at = index * PLACEMENT_FLOATS;
    const seen = mat4.multiply(toEye, matrix);
    const handedness = Math.sign(mat4.determinant(matrix));
    packed.set(mat4.multiply(view.viewProjection, matrix), at);
    packed.set([-seen[2], -seen[6], -seen[10], -seen[14], handedness], at + 16);
  });
  return packed;
}

export function drawSceneDepth(
  device: GPUDevice,
  instances: readonly MeshInstance[],
  view: StrokeView,
): SceneDepth {
  const scale = Math.min(PIXELS_PER_POINT, LONGEST_SIDE / Math.max(view.width, view.height));
  const size = { width: Math.ceil(view.width * scale), height: Math.ceil(view.height * scale) };
  const placements = bufferFrom(device, packPlacements(instances, view), GPUBufferUsage.STORAGE);
  const surfaces = createTarget(device, size, 'rg32float');
  const depth = createTarget(device, size, 'depth32float');
  runPass(device, {
    pipeline: pipelineOf(device),
    target: surfaces,
    depth,
    resources: [{ buffer: placements }],
    draw: pass =>
      instances.forEach(({ mesh, smoothAngle }, index) => {
        const buffers = meshBuffers(device, shadeMesh(mesh, smoothAngle));
        bindMesh(pass, buffers);
        pass.drawIndexed(buffers.indexCount, 1, 0, 0, index);
      }),
  });
  depth.destroy();
  const { viewProjection: matrix } = view;
  const pixelSpan = 2 / (Math.hypot(matrix[1], matrix[5], matrix[9]) * size.height);
  return { placements, surfaces, pixelSpan };
}
