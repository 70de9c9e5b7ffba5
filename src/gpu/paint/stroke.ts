import { putMaterial } from '@/document/edit';
import { evaluate } from '@/document/evaluate';
import type { StudioDocument } from '@/document/model';
import { bufferFrom } from '@/gpu/buffers';
import type { Vec2 } from '@/types/geometry';
import type { TiledImage } from '@/types/image';
import { Refusal } from '@/utils/errors';
import type { Id } from '@/utils/ids';
import type { TaskControl } from '@/utils/task';
import type { Brush, StrokeView } from './brush';
import { storedValue } from './channels';
import { prepareNode, type PaintGpu } from './prepareNode';
import { drawSceneDepth } from './sceneDepth';
import { MAX_PATH_POINTS } from './stroke.wgsl';
import { openWetMap, type WetMap } from './wetMap';

const PATH_HEADER_FLOATS = 12;
const PATH_FLOATS = PATH_HEADER_FLOATS + 4 * MAX_PATH_POINTS;
// In layout points. Even the hardest brush fades over this much, so that its edge is not jagged.
const LEAST_FADE = 0.75;

export interface StrokeRequest {
  readonly nodeId: Id;
  readonly brush: Brush;
  readonly view: StrokeView;
}

export interface Stroke {
  /** Shows the stroke as it grows. Its maps only stand for textures, so it must not be saved. */
  readonly preview: StudioDocument;
  /** Carries on through more points, in layout points. A first point alone is a dot. */
  extend(points: readonly Vec2[]): void;
  /** The document with the stroke and all that it needed, or null if no paint landed. */
  finish(): Promise<StudioDocument | null>;
  /** Call once the preview is no longer shown. */
  dispose(): void;
}

function packPath(points: readonly Vec2[], { brush, view }: StrokeRequest, pixelSpan: number) {
  const radius = brush.size / 2;
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  const packed = new Float32Array(PATH_FLOATS);
  packed.set([
    view.width,
    view.height,
    radius,
    Math.min(radius * brush.hardness, radius - LEAST_FADE),
  ]);
  packed.set([Math.max(Math.min(...xs) - radius, 0), Math.max(Math.min(...ys) - radius, 0)], 4);
  packed[6] = Math.min(Math.max(...xs) + radius, view.width);
  packed[7] = Math.min(Math.max(...ys) + radius, view.height);
  packed.set([pixelSpan, points.length], 8);
  points.forEach((point, index) => packed.set(point, PATH_HEADER_FLOATS + 4 * index));
  return packed;
}

export async function beginStroke(
  gpu: PaintGpu,
  original: StudioDocument,
  frame: number,
  request: StrokeRequest,
  control: TaskControl,
): Promise<Stroke> {
  const { device } = gpu;
  const { nodeId, brush, view } = request;
  const { doc, slots } = await prepareNode(gpu, original, nodeId, brush.channel, control);
  const { instances } = evaluate(doc, frame);
  const instanceIndex = instances.findIndex(instance => instance.nodeId === nodeId);
  if (instanceIndex < 0) throw new Refusal('Show this object to paint it.');

  const depth = drawSceneDepth(device, instances, view);
  const path = bufferFrom(device, new Float32Array(PATH_FLOATS), GPUBufferUsage.UNIFORM);
  const paint = bufferFrom(
    device,
    Float32Array.of(...storedValue(brush.channel, brush.colour), brush.opacity),
    GPUBufferUsage.UNIFORM,
  );
  const inputs = { instance: instances[instanceIndex], instanceIndex, depth, path, paint };
  const wetMaps: WetMap[] = [];
  for (const slot of slots) wetMaps.push(await openWetMap(gpu, slot, inputs));

  const withMaps = (maps: readonly TiledImage[]): StudioDocument =>
    slots.reduce(
      (edited, { material }, at) =>
        putMaterial(edited, { ...material, maps: { ...material.maps, [brush.channel]: maps[at] } }),
      doc,
    );
  let lastPoint: Vec2[] = [];

  return {
    preview: withMaps(wetMaps.map(wet => wet.shown)),
    extend(points) {
      for (let at = 0; at < points.length; at += MAX_PATH_POINTS - 1) {
        const part = [...lastPoint, ...points.slice(at, at + MAX_PATH_POINTS - 1)];
        device.queue.writeBuffer(path, 0, packPath(part, request, depth.pixelSpan));
        wetMaps.forEach(wet => wet.cover());
        lastPoint = part.slice(-1);
      }
      wetMaps.forEach(wet => wet.lay());
    },
    async finish() {
      const maps = await Promise.all(wetMaps.map(wet => wet.dry()));
      return maps.some((map, at) => map !== slots[at].map) ? withMaps(maps) : null;
    },
    dispose() {
      wetMaps.forEach(wet => wet.dispose());
      [depth.placements, depth.surfaces, path, paint].forEach(used => used.destroy());
    },
  };
}
