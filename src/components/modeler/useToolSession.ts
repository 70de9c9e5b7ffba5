import { useCallback, useEffect, useRef, useState } from 'react';
import { meshNode } from '@/document/edit';
import type { ElementSelection } from '@/mesh/mesh';
import { runTool } from '@/modeling/tools';
import type { ParameterValues, Tool, ToolInput } from '@/modeling/tools/tool';
import { editor, useEditor } from '@/stores/editorStore';
import { messageOf } from '@/utils/errors';
import type { Id } from '@/utils/ids';
import { previewEdit } from './previewEdit';
import { selectionOn } from './selectionEdits';
import { startingValues } from './toolValues';
import { useSlicedWork } from './useSlicedWork';

export interface OpenTool extends ToolInput {
  readonly tool: Tool;
}

export interface ToolSession {
  readonly open: OpenTool | null;
  /** Why the tool will not run on this selection with these values. */
  readonly refusal: string | null;
  readonly progress: number | null;
  begin(tool: Tool): void;
  setValue(name: string, value: ParameterValues[string]): void;
  /** Runs the open tool again, on another selection of the unedited mesh. */
  setSelection(selection: ElementSelection): void;
  /** Waits for the preview if it is still being worked out. */
  apply(): void;
  cancel(): void;
}

/** One tool at a time, previewed on every change and committed as a single undo step. */
export function useToolSession(nodeId: Id): ToolSession {
  const [open, setOpen] = useState<OpenTool | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  const { progress, start, stop } = useSlicedWork();
  // A field may report its value and Apply be pressed before the next render.
  const latest = useRef<OpenTool | null>(null);
  const previewed = useRef<OpenTool | null>(null);
  const applyWhenDone = useRef(false);

  const close = useCallback(() => {
    stop();
    latest.current = null;
    previewed.current = null;
    setOpen(null);
    setRefusal(null);
  }, [stop]);

  const dropPreview = () => {
    previewed.current = null;
    editor.cancelPreview();
  };

  const apply = () => {
    applyWhenDone.current = previewed.current !== latest.current;
    if (applyWhenDone.current) return;
    close();
    editor.commitPreview();
  };

  const run = (next: OpenTool) => {
    latest.current = next;
    applyWhenDone.current = false;
    setOpen(next);
    start(runTool(next.tool, next), {
      onDone(edit) {
        previewEdit(nodeId, edit);
        previewed.current = next;
        setRefusal(null);
        if (applyWhenDone.current) apply();
      },
      onError(error) {
        dropPreview();
        setRefusal(messageOf(error));
      },
    });
  };

  // Undo and Redo, which the viewport's gestures also reach, end the tool.
  useEffect(
    () =>
      useEditor.subscribe(({ doc, committed }, before) => {
        const previewUndone = previewed.current !== null && doc === committed;
        if (previewUndone || committed !== before.committed) close();
      }),
    [close],
  );

  return {
    open,
    refusal,
    progress,
    begin(tool) {
      dropPreview();
      const mesh = meshNode(editor.committed(), nodeId)?.mesh;
      if (!mesh) return;
      const selection = selectionOn(mesh, useEditor.getState().elements);
      run({ tool, mesh, selection, values: startingValues(tool, mesh) });
    },
    setValue(name, value) {
      const { current } = latest;
      if (current) run({ ...current, values: { ...current.values, [name]: value } });
    },
    setSelection(selection) {
      if (!latest.current) return;
      dropPreview();
      editor.selectElements(selection);
      run({ ...latest.current, selection });
    },
    apply,
    cancel() {
      close();
      editor.cancelPreview();
    },
  };
}
