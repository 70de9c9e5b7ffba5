import { dropAt, layerRows } from '@/components/layers/layerRows';
import { createEmptyDocument, createGroupNode } from '@/document/create';
import { addNode } from '@/document/edit';

const doc = [['a'], ['b'], ['inA', 'a'], ['c']]
  .map(([id, parentId = null]) => createGroupNode(id, { id, parentId }))
  .reduce(addNode, createEmptyDocument('Test'));
const rows = layerRows(doc, new Set(['a']));

test('children are listed under their parent once it is unfolded', () => {
  expect(rows.map(({ node, depth }) => [node.id, depth])).toEqual([
    ['a', 0],
    ['inA', 1],
    ['b', 0],
    ['c', 0],
  ]);
  expect(layerRows(doc, new Set()).map(row => row.children)).toEqual(['folded', 'none', 'none']);
});

test.each([
  [-3, null, 'a'],
  [0.5, 'a', null],
  [1.1, 'a', 'inA'],
  [2.9, null, null],
  [9, null, null],
])('the last row, dropped %f rows down, goes under %s before %s', (place, parentId, beforeId) => {
  expect(dropAt(doc, rows, 'c', place)).toMatchObject({ parentId, beforeId });
});
