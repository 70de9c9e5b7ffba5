import { useEffect, useMemo, useState } from 'react';
import type { ViewportProps } from '@/components/viewport/viewportProps';
import { worldMatrix } from '@/document/evaluate';
import type { MeshNode } from '@/document/model';
import { emptySelection, type ElementMode, type ElementSelection } from '@/mesh/mesh';
import { convertSelection, selectAll } from '@/modeling/selection';
import { editor, useDoc, useEditor } from '@/stores/editorStore';
import type { ScreenBox } from './pickByBox';
import { selectionOn } from './selectionEdits';
import { useElementPicking } from './useElementPicking';
import { useSelectionGizmo } from './useSelectionGizmo';
import { useSlicedWork, type SlicedWork } from './useSlicedWork';
import { useToolSession, type ToolSession } from './useToolSession';

export interface Modeler {
  readonly viewport: Pick<ViewportProps, 'tool' | 'gizmo' | 'cage'>;
  /** On the mesh as it was before the open tool, if there is one. */
  readonly selection: ElementSelection;
  readonly session: ToolSession;
  readonly showsPreview: boolean;
  readonly boxing: boolean;
  readonly box: ScreenBox | null;
  readonly boxSearch: SlicedWork;
  toggleBoxing(): void;
  setMode(mode: ElementMode): void;
  selectAll(): void;
  selectNone(): void;
}

export function useModeler(node: MeshNode): Modeler {
  const doc = useDoc();
  const frame = useEditor(state => state.frame);
  const elements = useEditor(state => state.elements);
  const [boxing, setBoxing] = useState(false);
  const session = useToolSession(node.id);
  const boxSearch = useSlicedWork();

  const matrix = worldMatrix(doc, node.id, frame);
  const cage = useMemo(
    () => ({ mesh: node.mesh, matrix, selection: selectionOn(node.mesh, elements) }),
    [node.mesh, matrix, elements],
  );
  const { mesh, selection } = session.open ?? cage;
  const select = session.open ? session.setSelection : editor.selectElements;
  const picking = useElementPicking({ cage, boxing, work: boxSearch, onSelect: select });
  const gizmo = useSelectionGizmo(node.id, cage);

  // A search that began on another mesh, selection or tool would answer with stale indices.
  useEffect(() => boxSearch.stop, [boxSearch.stop, cage, session.open]);

  useEffect(
    () => () => {
      editor.cancelPreview();
      editor.selectElements(null);
    },
    [],
  );

  // A preview has other elements than the mesh that the tool runs on, so it cannot be picked from.
  const showsPreview = session.open !== null && session.refusal === null;
  return {
    viewport: {
      cage,
      tool: showsPreview ? null : picking.tool,
      gizmo: session.open || boxing ? null : gizmo,
    },
    selection,
    session,
    showsPreview,
    boxing,
    box: picking.box,
    boxSearch,
    toggleBoxing: () => setBoxing(on => !on),
    setMode: mode => select(convertSelection(mesh, selection, mode)),
    selectAll: () => select(selectAll(mesh, selection.mode)),
    selectNone: () => select(emptySelection(selection.mode)),
  };
}
