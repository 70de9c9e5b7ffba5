import { shadeMesh } from '@/mesh/shading';
import type { Task } from '@/utils/task';
import { evaluate, sceneBounds } from './evaluate';
import type { StudioDocument } from './model';
import { shapeOf } from './shape';

/**
 * Fills the caches that the first drawn frame would otherwise fill in one go, a mesh at a time, so
 * that a large document arrives without freezing the screen.
 */
export function* warmUp(doc: StudioDocument): Task<void> {
  for (const node of doc.nodes.values()) {
    if (node.kind === 'mesh' && !node.hidden) shapeOf(doc, node);
    yield 0;
  }
  const { instances } = evaluate(doc, doc.project.frameStart);
  for (const [index, instance] of instances.entries()) {
    yield index / instances.length;
    shadeMesh(instance.mesh, instance.smoothAngle);
    sceneBounds({ instances: [instance] });
  }
}
