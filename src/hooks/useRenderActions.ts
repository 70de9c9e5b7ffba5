import { useEffect, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { type NoticeKind, useNotify } from '@/contexts';
import { evaluate } from '@/document/evaluate';
import { editor, useEditor } from '@/stores/editorStore';
import type { SaveOutcome } from '@/stores/renderFiles';
import { rendering } from '@/stores/renderStore';
import { messageOf } from '@/utils/errors';

const SAVE_NOTICES: Record<SaveOutcome, [string, NoticeKind]> = {
  photo: ['Saved the PNG.', 'success'],
  photoAndHdr: ['Saved the PNG and the EXR.', 'success'],
  hdrCancelled: ['Saved the PNG, but not the EXR.', 'info'],
  shared: ['Photo access is off, so the share sheet was opened instead.', 'info'],
};

interface RenderActions {
  readonly saving: boolean;
  start(): void;
  save(): Promise<void>;
}

function renderOpenProject(): void {
  rendering.start(evaluate(editor.committed(), useEditor.getState().frame));
}

/** A number that is still being typed counts only once its field has lost the keyboard. */
function start(): void {
  if (!Keyboard.isVisible()) return renderOpenProject();
  const hiding = Keyboard.addListener('keyboardDidHide', () => {
    hiding.remove();
    renderOpenProject();
  });
  Keyboard.dismiss();
}

/** The Render screen's controller. Leaving the screen frees the render. */
export function useRenderActions(): RenderActions {
  const notify = useNotify();
  const [saving, setSaving] = useState(false);
  useEffect(() => {
    // iOS refuses GPU work in the background, so the pause begins while the app is only inactive.
    const appState = AppState.addEventListener('change', state =>
      rendering.setPaused(state !== 'active'),
    );
    return () => {
      appState.remove();
      rendering.discard();
    };
  }, []);

  const save = async (): Promise<void> => {
    setSaving(true);
    try {
      notify(...SAVE_NOTICES[await rendering.save(editor.committed().project.name)]);
    } catch (error) {
      notify(`Could not save the render: ${messageOf(error)}`, 'error');
    }
    setSaving(false);
  };
  return { saving, start, save };
}
