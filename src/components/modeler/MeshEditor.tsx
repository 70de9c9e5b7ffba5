import type { ReactElement } from 'react';
import { EditorLayout } from '@/components/common/EditorLayout';
import { Viewport } from '@/components/viewport/Viewport';
import type { MeshNode } from '@/document/model';
import { ModelerOverlay } from './ModelerOverlay';
import { SelectionBar } from './SelectionBar';
import { ToolDrawer } from './ToolDrawer';
import { ToolOptions } from './ToolOptions';
import { useModeler } from './useModeler';

export function MeshEditor({ node }: { node: MeshNode }): ReactElement {
  const modeler = useModeler(node);
  const { session } = modeler;
  return (
    <EditorLayout
      toolbar={<SelectionBar modeler={modeler} />}
      panel={
        session.open ? (
          <ToolOptions open={session.open} session={session} />
        ) : (
          <ToolDrawer onChoose={session.begin} />
        )
      }
    >
      <Viewport {...modeler.viewport}>
        <ModelerOverlay mesh={node.mesh} modeler={modeler} />
      </Viewport>
    </EditorLayout>
  );
}
