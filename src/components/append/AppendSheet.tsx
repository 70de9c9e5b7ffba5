import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { BottomSheet } from '@/components/common/BottomSheet';
import { BusyOverlay } from '@/components/common/BusyOverlay';
import { AppendSummary } from './AppendSummary';
import { SourceList } from './SourceList';
import { useAppendFlow } from './useAppendFlow';

export function AppendSheet({ onClose }: { onClose: () => void }): ReactElement {
  const flow = useAppendFlow(onClose);
  const { choice, busy, error } = flow;
  return (
    <BottomSheet
      title={choice ? `Append “${choice.doc.project.name}”` : 'Append project'}
      onClose={busy?.onCancel ?? onClose}
      overlay={busy && <BusyOverlay {...busy} />}
    >
      {!!error && <Banner kind="error" message={error} />}
      {choice ? (
        <AppendSummary choice={choice} onAppend={flow.append} onBack={flow.back} />
      ) : (
        <SourceList
          entries={flow.entries}
          onChoose={flow.chooseProject}
          onPickFile={flow.chooseFile}
        />
      )}
    </BottomSheet>
  );
}
