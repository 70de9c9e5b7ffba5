import { arrayBuffer } from './arrayBuffers';
import { type Batch, batchesOf } from './batches';
import type { ViewportFrame } from './frame';
import { MESH_VERTEX_LAYOUT } from './meshBuffers';
import { OUTLINE_WGSL, SILHOUETTE_WGSL } from './outline.wgsl';
import { applyRecipe, type Painter, type PipelineRecipe } from './pipeline';

const SILHOUETTE: PipelineRecipe = {
  code: SILHOUETTE_WGSL,
  buffers: [MESH_VERTEX_LAYOUT[0]],
  layer: 'over',
};
const OUTLINE: PipelineRecipe = { code: OUTLINE_WGSL, layer: 'over' };

export function outlinedBatches({ scene, outlinedIds }: ViewportFrame): Batch[] {
  return batchesOf(scene.instances).batches.filter(each => outlinedIds?.has(each.instance.nodeId));
}

/** White on black, whatever stands in front, so that a hidden selection can still be found. */
export function drawSilhouette(painter: Painter, frame: ViewportFrame): void {
  const { device, pass } = painter;
  applyRecipe(painter, SILHOUETTE, [batchesOf(frame.scene.instances).placements]);
  for (const { shaded, first, count } of outlinedBatches(frame)) {
    pass.setVertexBuffer(0, arrayBuffer(device, shaded.positions));
    pass.setIndexBuffer(arrayBuffer(device, shaded.indices), 'uint32');
    pass.drawIndexed(shaded.indices.length, count, 0, 0, first);
  }
}

export function drawOutline(painter: Painter, silhouette: GPUTextureView): void {
  applyRecipe(painter, OUTLINE, [silhouette]);
  painter.pass.draw(3);
}
