import { createGroupNode, createMeshNode } from '@/document/create';
import { addNode, duplicateNodes, ownMaterial, putMaterial, removeNodes } from '@/document/edit';
import { createProject } from '@/document/newProject';
import { childrenOf } from '@/document/tree';
import { cubeMesh } from '@/modeling/primitives/cube';

function groupedCube() {
  let doc = addNode(createProject('Test'), createGroupNode('Group', { id: 'group' }));
  doc = addNode(doc, createMeshNode('Part', cubeMesh(), { id: 'part', parentId: 'group' }));
  doc = ownMaterial(doc, 'part', 0).doc;
  const key = { id: 'key', ownerId: 'part', property: 'visibility', frame: 0, value: true };
  return { ...doc, keyframes: new Map([['key', key]]) };
}

test('a new project holds a cube, the active camera and a directional light', () => {
  const doc = createProject('Test');
  const [cube, camera, sun] = childrenOf(doc, null);
  expect([cube.kind, camera.id, sun.light.type, doc.nodes.size]).toEqual([
    'mesh',
    doc.project.activeCameraId,
    'directional',
    3,
  ]);
});

test('deleting takes the children, their keys and materials, and clears what pointed at them', () => {
  const before = groupedCube();
  const doc = removeNodes(before, ['group', before.project.activeCameraId]);
  expect([...doc.nodes.values()].map(node => node.name)).toEqual(['Cube', 'Sun']);
  expect([doc.keyframes.size, doc.materials.size, doc.project.activeCameraId]).toEqual([
    0,
    0,
    null,
  ]);
});

test('a duplicate has its own children and keys, and editing its material leaves the original', () => {
  const { doc, ids } = duplicateNodes(groupedCube(), ['group']);
  expect(childrenOf(doc, null).at(-1)).toMatchObject({ id: ids[0], name: 'Group (2)' });
  const [copy] = childrenOf(doc, ids[0]);
  expect([...doc.keyframes.values()].map(key => key.ownerId)).toEqual(['part', copy.id]);

  const own = ownMaterial(doc, copy.id, 0);
  const edited = putMaterial(own.doc, { ...own.material, metallic: 1 });
  const metallicOf = id => edited.materials.get(edited.nodes.get(id).materialIds[0]).metallic;
  expect([metallicOf('part'), metallicOf(copy.id)]).toEqual([0, 1]);
});
