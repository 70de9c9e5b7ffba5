import type { ReactElement } from 'react';
import { PillRow } from '@/components/common/PillRow';
import { useNotify } from '@/contexts';
import { RANGES } from '@/document/limits';
import type { MeshNode } from '@/document/model';
import { MAX_POLYGONS } from '@/mesh/mesh';
import { commitNode } from './sceneActions';

const LEVELS = Array.from({ length: RANGES.subdivisionLevel.max + 1 }, (_, level) => ({
  value: level,
  label: level === 0 ? 'Off' : String(level),
}));

export function SubdivisionField({ node }: { node: MeshNode }): ReactElement {
  const notify = useNotify();
  const choose = (subdivisionLevel: number) => {
    if (subdivisionLevel === node.subdivisionLevel) return;
    const polygons = node.mesh.cornerPoints.length * 4 ** (subdivisionLevel - 1);
    if (subdivisionLevel > 0 && polygons > MAX_POLYGONS) {
      notify(
        `That level would make more than ${MAX_POLYGONS.toLocaleString()} polygons.`,
        'warning',
      );
    } else {
      commitNode({ ...node, subdivisionLevel });
    }
  };
  return (
    <PillRow
      label="Subdivision"
      wrap
      options={LEVELS}
      value={node.subdivisionLevel}
      onChange={choose}
    />
  );
}
