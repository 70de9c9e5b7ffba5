import Copy from 'lucide-react-native/icons/copy';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { ActionRow } from '@/components/common/ActionRow';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Dialog } from '@/components/common/Dialog';
import { type Project, PROJECT_STATUSES } from '@/document/model';
import type { Library } from '@/hooks/useLibrary';
import { RenameDialog } from './RenameDialog';
import { STATUS_LOOKS } from './statuses';

interface Props {
  project: Project;
  library: Pick<Library, 'open' | 'duplicate' | 'update' | 'remove'>;
  onClose: () => void;
}

/** A card's actions, and the question that each one asks. */
export function ProjectMenu({ project, library, onClose }: Props): ReactElement {
  const [step, setStep] = useState<'actions' | 'rename' | 'status' | 'delete'>('actions');
  const { id, name, status } = project;
  const finish = (action: Props['library']['open']): void => {
    onClose();
    action(id);
  };

  switch (step) {
    case 'actions':
      return (
        <BottomSheet title={name} onClose={onClose}>
          <ActionRow icon={FolderOpen} label="Open" onPress={() => finish(library.open)} />
          <ActionRow icon={Copy} label="Duplicate" onPress={() => finish(library.duplicate)} />
          <ActionRow icon={Pencil} label="Rename" onPress={() => setStep('rename')} />
          <ActionRow
            icon={Tag}
            label="Set status"
            description={STATUS_LOOKS[status].label}
            onPress={() => setStep('status')}
          />
          <ActionRow icon={Trash} label="Delete" destructive onPress={() => setStep('delete')} />
        </BottomSheet>
      );
    case 'rename':
      return (
        <RenameDialog
          title="Rename project"
          name={name}
          onRename={typed => finish(() => library.update(id, { name: typed }))}
          onClose={onClose}
        />
      );
    case 'status':
      return (
        <BottomSheet title="Set status" onClose={onClose}>
          {PROJECT_STATUSES.map(option => (
            <ActionRow
              key={option}
              icon={STATUS_LOOKS[option].icon}
              label={STATUS_LOOKS[option].label}
              selected={option === status}
              onPress={() => finish(() => library.update(id, { status: option }))}
            />
          ))}
        </BottomSheet>
      );
    case 'delete':
      return (
        <Dialog
          destructive
          icon={Trash}
          title={`Delete “${name}”?`}
          message="Its models and paint go with it. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={() => finish(library.remove)}
          onClose={onClose}
        />
      );
  }
}
