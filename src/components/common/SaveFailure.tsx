import type { ReactElement } from 'react';
import { useBusyTask } from '@/hooks/useBusyTask';
import { flushSave, useSaveState } from '@/stores/session';
import { ActionButton } from './ActionButton';
import { Banner } from './Banner';

/** Stays on every screen until a save succeeds. */
export function SaveFailure(): ReactElement | null {
  const error = useSaveState(state => state.error);
  const { busy, run } = useBusyTask();
  if (error === null) return null;
  return (
    <Banner kind="error" message={`Your latest changes are not saved. ${error}`}>
      <ActionButton
        label="Retry"
        variant="secondary"
        disabled={busy !== null}
        onPress={() => run('Saving', flushSave)}
      />
    </Banner>
  );
}
