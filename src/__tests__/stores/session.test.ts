import { MemoryFiles } from '@/__tests__/support/memoryFiles';
import { removeNodes } from '@/document/edit';
import { createProject } from '@/document/newProject';
import { installServices } from '@/services/hostServices';
import { nodeImages } from '@/services/images/nodeImages.node';
import { createFileProjectStore } from '@/services/projects/fileProjectStore';
import { editor, useEditor } from '@/stores/editorStore';

jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn(() => ({ remove() {} })) },
}));
jest.mock('@/gpu/device', () => ({ acquireDevice: async () => null }));
jest.mock('@/gpu/viewport/thumbnail', () => ({
  renderThumbnail: async () => ({ width: 1, height: 1, data: new Uint8Array(4) }),
}));

// Not imported, since that would load them before the mocks above.
const { AppState } = require('react-native');
const { closeProject, startProject } = require('@/stores/session');

async function editedProject() {
  const files = new MemoryFiles();
  const projects = createFileProjectStore(files, nodeImages);
  installServices({ projects, images: nodeImages });
  const doc = createProject('Test');
  await startProject(doc);
  editor.commit(removeNodes(doc, [doc.project.activeCameraId]));
  return {
    files,
    projects,
    nodesOnDisk: async () => (await projects.load(doc.project.id)).doc.nodes.size,
  };
}

afterEach(closeProject);

test('leaving the app saves at once, without waiting for the autosave', async () => {
  const { projects, nodesOnDisk } = await editedProject();
  const save = jest.spyOn(projects, 'save');
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  onAppState('background');
  await new Promise(setImmediate);
  expect(save).toHaveBeenCalledTimes(1);
  expect(await nodesOnDisk()).toBe(2);
});

test('a project that cannot be saved stays open, and its previous file stays whole', async () => {
  const { files, nodesOnDisk } = await editedProject();
  files.shouldFail = path => path.endsWith('.incoming');
  await expect(closeProject()).rejects.toThrow('No space left');
  files.shouldFail = () => false;
  expect([useEditor.getState().doc.nodes.size, await nodesOnDisk()]).toEqual([2, 3]);
  await closeProject();
  expect([useEditor.getState().doc, await nodesOnDisk()]).toEqual([null, 2]);
});
