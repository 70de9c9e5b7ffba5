import { perDevice } from '@/gpu/device';
import type { Size } from '@/types/geometry';
import { FIND_ISLANDS_WGSL } from './gutters.wgsl';
import { createPipeline, createTarget, runPass } from './passes';

const FORMAT = 'rg8uint';

export function uvLayout(shaderLocation: number): GPUVertexBufferLayout {
  return { arrayStride: 8, attributes: [{ shaderLocation, offset: 0, format: 'float32x2' }] };
}

const pipelinesOf = perDevice(device => {
  const shared = {
    code: FIND_ISLANDS_WGSL,
    vertex: 'everyTexel',
    target: { format: FORMAT },
  } as const;
  return {
    mark: createPipeline(device, {
      ...shared,
      vertex: 'island',
      fragment: 'markIsland',
      buffers: [uvLayout(0)],
    }),
    rows: createPipeline(device, { ...shared, fragment: 'searchRows' }),
    columns: createPipeline(device, { ...shared, fragment: 'searchColumns' }),
  };
});

/**
 * The texture that `islandTexel` reads. Filtering reaches past an island's border, so whatever is
 * drawn on an island must be repeated there, or its seams would show.
 *
 * @param drawIslands Draws the triangles, with their UVs in vertex buffer 0.
 */
export function findGutters(
  device: GPUDevice,
  size: Size,
  drawIslands: (pass: GPURenderPassEncoder) => void,
): GPUTexture {
  const { mark, rows, columns } = pipelinesOf(device);
  const gutters = createTarget(device, size, FORMAT);
  const halfway = createTarget(device, size, FORMAT);
  runPass(device, { pipeline: mark, target: gutters, draw: drawIslands });
  runPass(device, { pipeline: rows, target: halfway, resources: [gutters.createView()] });
  runPass(device, { pipeline: columns, target: gutters, resources: [halfway.createView()] });
  halfway.destroy();
  return gutters;
}
