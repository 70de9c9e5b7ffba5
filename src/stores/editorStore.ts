import { create } from 'zustand';
import { createEmptyDocument } from '@/document/create';
import { evaluate } from '@/document/evaluate';
import type { StudioDocument } from '@/document/model';
import type { EvaluatedScene } from '@/document/scene';
import type { ElementSelection } from '@/mesh/mesh';
import type { Id } from '@/utils/ids';
import { pushStep, type Snapshot, type Step } from './history';

interface EditorState {
  /** What is shown: a preview while one lasts. Null when no project is open. */
  readonly doc: StudioDocument | null;
  /** What is saved. */
  readonly committed: StudioDocument | null;
  readonly frame: number;
  readonly selectedIds: readonly Id[];
  readonly elements: ElementSelection | null;
  readonly canUndo: boolean;
  readonly canRedo: boolean;
}

type Selection = Partial<Omit<Snapshot, 'doc'>>;

const CLOSED: EditorState = {
  doc: null,
  committed: null,
  frame: 0,
  selectedIds: [],
  elements: null,
  canUndo: false,
  canRedo: false,
};

export const useEditor = create<EditorState>(() => CLOSED);

// Outlives a close, since screens still draw while they slide away.
let settled: Snapshot = { doc: createEmptyDocument(''), selectedIds: [], elements: null };
let past: Step[] = [];
let future: Step[] = [];

function settle(snapshot: Snapshot): void {
  settled = snapshot;
  useEditor.setState({
    ...snapshot,
    committed: snapshot.doc,
    canUndo: past.length > 0,
    canRedo: future.length > 0,
  });
}

const isOpen = (): boolean => useEditor.getState().doc !== null;
const isPreviewing = (): boolean => isOpen() && editor.doc() !== settled.doc;

function travel(from: Step[], to: Step[]): void {
  const step = from.pop();
  if (!step) return;
  to.push({ snapshot: settled, bytes: step.bytes });
  settle(step.snapshot);
}

function setSelection(selection: Selection): void {
  if (!isPreviewing() || selection.selectedIds) settled = { ...settled, ...selection };
  useEditor.setState(selection);
}

/** Work that ends after its project was closed must not land in another. */
const belongsHere = (doc: StudioDocument): boolean =>
  isOpen() && doc.project.id === settled.doc.project.id;

export const editor = {
  open(doc: StudioDocument): void {
    past = [];
    future = [];
    useEditor.setState({ frame: doc.project.frameStart });
    settle({ doc, selectedIds: [], elements: null });
  },
  close(): void {
    past = [];
    future = [];
    useEditor.setState(CLOSED);
  },
  doc: (): StudioDocument => useEditor.getState().doc ?? settled.doc,
  committed: (): StudioDocument => settled.doc,
  /** One undo step. */
  commit(doc: StudioDocument, selection: Selection = {}): void {
    if (!belongsHere(doc)) return;
    const { selectedIds, elements } = { ...useEditor.getState(), ...selection };
    if (doc !== settled.doc) {
      past = pushStep(past, settled, doc);
      future = [];
    }
    settle({ doc, selectedIds: selectedIds.filter(id => doc.nodes.has(id)), elements });
  },
  /** Shown, but neither saved nor in the history. */
  preview(doc: StudioDocument, selection: Selection = {}): void {
    if (belongsHere(doc)) useEditor.setState({ doc, ...selection });
  },
  commitPreview: (): void => editor.commit(editor.doc()),
  cancelPreview(): void {
    if (isOpen()) settle(settled);
  },
  undo: (): void => (isPreviewing() ? editor.cancelPreview() : travel(past, future)),
  redo: (): void => travel(future, past),
  select: (selectedIds: readonly Id[]): void => setSelection({ selectedIds }),
  selectElements: (elements: ElementSelection | null): void => setSelection({ elements }),
};

export function useDoc(): StudioDocument {
  return useEditor(state => state.doc ?? settled.doc);
}

export function useScene(): EvaluatedScene {
  return evaluate(
    useDoc(),
    useEditor(state => state.frame),
  );
}
