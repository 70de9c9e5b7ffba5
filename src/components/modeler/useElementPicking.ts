import { useState } from 'react';
import type { ViewportTool } from '@/components/viewport/viewportTool';
import { useNotify } from '@/contexts';
import type { Cage } from '@/gpu/viewport/frame';
import type { ElementSelection } from '@/mesh/mesh';
import { messageOf } from '@/utils/errors';
import { meshOnScreen } from './meshOnScreen';
import { pickByBox, type ScreenBox } from './pickByBox';
import { pickByTap } from './pickByTap';
import { withAdded, withToggled } from './selectionEdits';
import type { SlicedWork } from './useSlicedWork';

interface Options {
  readonly cage: Cage;
  readonly boxing: boolean;
  /** Runs the search of a box, which takes a while on a dense mesh. */
  readonly work: SlicedWork;
  onSelect(selection: ElementSelection): void;
}

/** A tap toggles one element. While boxing, a drag adds all that it encloses. */
export function useElementPicking({ cage, boxing, work, onSelect }: Options): {
  tool: ViewportTool;
  box: ScreenBox | null;
} {
  const notify = useNotify();
  const [box, setBox] = useState<ScreenBox | null>(null);
  const { mesh, matrix, selection } = cage;

  const tool: ViewportTool = {
    tap({ point, view }) {
      const index = pickByTap(meshOnScreen(mesh, matrix, view), selection.mode, point);
      if (index !== null) onSelect(withToggled(mesh, selection, index));
    },
    beginDrag({ point: from, view }) {
      if (!boxing) return null;
      let to = from;
      return {
        move({ point }) {
          to = point;
          setBox({ from, to });
        },
        end() {
          setBox(null);
          work.start(pickByBox(meshOnScreen(mesh, matrix, view), selection.mode, { from, to }), {
            onDone: indices => onSelect(withAdded(mesh, selection, indices)),
            onError: error => notify(messageOf(error), 'error'),
          });
        },
        cancel: () => setBox(null),
      };
    },
  };
  return { tool, box };
}
