import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { ActionRow } from '@/components/common/ActionRow';
import { BottomSheet } from '@/components/common/BottomSheet';
import { RenameDialog } from '@/components/library/RenameDialog';
import { commitNode, deleteNode } from '@/components/scene/sceneActions';
import type { SceneNode } from '@/document/model';
import { isLocked } from '@/document/tree';
import { useDoc } from '@/stores/editorStore';

interface Props {
  node: SceneNode;
  onMoveOut: () => void;
  onClose: () => void;
}

export function LayerMenu({ node, onMoveOut, onClose }: Props): ReactElement {
  const locked = isLocked(useDoc(), node.id);
  const [renaming, setRenaming] = useState(false);
  const finish = (action: () => void): void => {
    onClose();
    action();
  };
  if (renaming) {
    return (
      <RenameDialog
        title="Rename object"
        name={node.name}
        onRename={name => finish(() => commitNode({ ...node, name }))}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title={node.name} onClose={onClose}>
      <ActionRow icon={Pencil} label="Rename" onPress={() => setRenaming(true)} />
      {node.parentId !== null && (
        <ActionRow
          icon={CornerLeftUp}
          label="Move out of its parent"
          onPress={() => finish(onMoveOut)}
        />
      )}
      <ActionRow
        icon={Trash}
        label="Delete"
        description={locked ? 'Unlock it first' : undefined}
        destructive
        disabled={locked}
        onPress={() => finish(() => deleteNode(node.id))}
      />
    </BottomSheet>
  );
}
