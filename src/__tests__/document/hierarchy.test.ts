import { at, docOf, near, QUARTER_TURN_Y, withKeys } from '@/__tests__/support/documents';
import { createGroupNode } from '@/document/create';
import { putNodes } from '@/document/edit';
import { worldMatrix } from '@/document/evaluate';
import { groupNodes, moveNodes, ungroup } from '@/document/hierarchy';
import { childrenOf } from '@/document/tree';

const TURNED = at([1, 2, 3], { rotation: QUARTER_TURN_Y, scale: [2, 2, 2] });
const TILTED = at([1, 2, 3], { rotation: [0.6, 0, 0, 0.8], scale: [2, 2, 2] });
const STRETCHED = at([1, 2, 3], { scale: [1, 3, 1] });

const node = (id: string, fields = {}) => createGroupNode(id, { id, ...fields });
const scene = (transform, toy = {}) =>
  docOf(node('box', { transform }), node('toy', { order: 1, transform: at([3, 2, 3]), ...toy }));
const travelling = doc =>
  withKeys(
    doc,
    'toy',
    'position',
    [0, [0, 0, 0], { handleOut: [1, 2, 0], easing: 'easeIn' }],
    [10, [4, 1, 2], { handleIn: [0, 1, 3] }],
  );
const tumbling = doc =>
  withKeys(
    withKeys(travelling(doc), 'toy', 'rotation', [0, [0, 0, 0, 1]], [8, [0, 0, 0.6, 0.8]]),
    'toy',
    'scale',
    [2, [1, 1, 1]],
    [9, [1, 2, 3]],
  );
const names = (doc, id) => childrenOf(doc, id).map(child => child.name);

function expectSamePlace(after, before) {
  for (const frame of [0, 3, 7, 12])
    expect([...worldMatrix(after, 'toy', frame)]).toEqual(near(worldMatrix(before, 'toy', frame)));
}

test('a node takes the transform that keeps it in place', () => {
  expect(moveNodes(scene(TURNED), ['toy'], 'box').nodes.get('toy').transform).toEqual({
    position: near([0, 0, 1]),
    rotation: near([0, -Math.SQRT1_2, 0, Math.SQRT1_2]),
    scale: near([0.5, 0.5, 0.5]),
  });
});

test.each([
  ['every kind of key', tumbling(scene(TILTED))],
  ['a path under an uneven scale', travelling(scene(STRETCHED))],
  ['a path under a mirror', travelling(scene(at([0, 0, 0], { scale: [1, -1, 1] })))],
  ['a path that it faces along', travelling(scene(TURNED, { faceAlongPath: true }))],
])('reparent, group and ungroup keep the place of a node with %s', (_, doc) => {
  const inside = moveNodes(doc, ['toy'], 'box');
  expect(names(inside, 'box')).toEqual(['toy']);
  expectSamePlace(inside, doc);
  expectSamePlace(ungroup(inside, 'box').doc, doc);
  const other = putNodes(inside, node('other'));
  expectSamePlace(groupNodes(other, ['other', 'toy']).doc, doc);
});

const CLONE = {
  ...node('clones'),
  kind: 'clone',
  clone: { type: 'array', count: 2, sourceId: 'toy', params: { step: [1, 0, 0] } },
};
const animatedBox = doc => withKeys(doc, 'box', 'position', [0, [0, 0, 0]], [5, [1, 0, 0]]);

test.each([
  ['“box” is animated', animatedBox(scene(TURNED))],
  ['would skew it', scene(STRETCHED, { transform: TILTED })],
  ['would skew it', tumbling(scene(STRETCHED))],
  ['would tilt', travelling(scene(TILTED, { faceAlongPath: true }))],
  ['scaled to nothing', scene(at([0, 0, 0], { scale: [1, 0, 1] }))],
  ['its clones would turn', putNodes(scene(TURNED), CLONE)],
])('a move is refused with “%s”', (reason, doc) => {
  expect(() => moveNodes(doc, ['toy'], 'box')).toThrow(reason);
});

test('nothing goes inside itself, and an animated group stays whole but can be grouped within', () => {
  const doc = animatedBox(scene(TURNED, { parentId: 'box' }));
  expect(() => moveNodes(doc, ['box'], 'toy')).toThrow('inside itself');
  expect(() => ungroup(doc, 'box')).toThrow('it is animated');
  expectSamePlace(groupNodes(doc, ['toy']).doc, doc);
});

test('order is kept, and children stay hidden and locked without their group', () => {
  const doc = docOf(...[...'abcd'].map((id, order) => node(id, { order })));
  expect(names(moveNodes(doc, ['d'], null, 'b'), null)).toEqual([...'adbc']);
  const { doc: grouped, groupId } = groupNodes(doc, ['b', 'c']);
  expect(names(grouped, null)).toEqual(['a', 'Group', 'd']);
  const shut = putNodes(grouped, { ...grouped.nodes.get(groupId), hidden: true, locked: true });
  const opened = ungroup(shut, groupId).doc;
  expect(names(opened, null)).toEqual([...'abcd']);
  expect(opened.nodes.get('c')).toMatchObject({ hidden: true, locked: true });
});
