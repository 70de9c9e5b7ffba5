import { evaluate } from '@/document/evaluate';
import type { NodeKind, StudioDocument } from '@/document/model';
import type { Bounds, Vec3 } from '@/types/geometry';
import { sizeOfBounds } from '@/utils/bounds';
import { frameEndToFit, isHideableSun, openingBounds, type AppendOptions } from './append';
import { mapsOf, refuseIfOverBudget, sharingImages, storedPolygons } from './budget';
import { retime } from './retime';

/** What an append would bring and change, for the user to see first. */
export interface AppendPlan {
  /** Meshes and clones. */
  readonly objects: number;
  readonly polygons: number;
  readonly materials: number;
  readonly textures: number;
  readonly lights: number;
  readonly cameras: number;
  /** Metres; null if it has no visible mesh. */
  readonly size: Vec3 | null;
  /** From its timeline's start to its last key; null if it has no keys. */
  readonly animationSeconds: number | null;
  /** Null where no key changes its rate. */
  readonly retiming: {
    readonly fromFps: number;
    readonly toFps: number;
    readonly mergedKeys: number;
  } | null;
  /** Null if the timeline is long enough as it is. */
  readonly longerFrameEnd: number | null;
  readonly hasSun: boolean;
  readonly defaults: AppendOptions;
}

function overlap(a: Bounds | null, b: Bounds | null): boolean {
  return (
    !!a && !!b && [0, 1, 2].every(axis => a.min[axis] <= b.max[axis] && b.min[axis] <= a.max[axis])
  );
}

function visibleSuns(doc: StudioDocument): Set<string> {
  const { lights } = evaluate(doc, doc.project.frameStart);
  return new Set(
    lights.filter(({ light }) => light.type === 'directional').map(({ nodeId }) => nodeId),
  );
}

/** Throws the Refusal that the append itself would. */
export function planAppend(destination: StudioDocument, source: StudioDocument): AppendPlan {
  refuseIfOverBudget(destination, sharingImages(source, destination));
  const nodes = Array.from(source.nodes.values());
  const count = (kind: NodeKind): number => nodes.filter(node => node.kind === kind).length;
  const bounds = openingBounds(source);
  const suns = visibleSuns(source);
  const hasSun = nodes.some(node => suns.has(node.id) && isHideableSun(source, node));

  const { fps, frameStart } = source.project;
  const keys = retime(source.keyframes, source.project, destination.project);
  const lastFrame = Array.from(source.keyframes.values()).reduce(
    (last, key) => Math.max(last, key.frame),
    frameStart,
  );
  const frameEnd = frameEndToFit(destination, keys);
  return {
    objects: count('mesh') + count('clone'),
    polygons: storedPolygons(source),
    materials: source.materials.size,
    textures: mapsOf(source).length,
    lights: count('light'),
    cameras: count('camera'),
    size: bounds && sizeOfBounds(bounds),
    animationSeconds: keys.length > 0 ? (lastFrame - frameStart) / fps : null,
    retiming:
      keys.length > 0 && fps !== destination.project.fps
        ? {
            fromFps: fps,
            toFps: destination.project.fps,
            mergedKeys: source.keyframes.size - keys.length,
          }
        : null,
    longerFrameEnd: frameEnd > destination.project.frameEnd ? frameEnd : null,
    hasSun,
    defaults: {
      placeBeside: overlap(openingBounds(destination), bounds),
      hideSun: hasSun && visibleSuns(destination).size > 0,
      extendTimeline: true,
    },
  };
}
