import { resolve } from 'node:path';
import ts from 'typescript';
import { createEmptyDocument, createGroupNode } from '@/document/create';
import { putNodes } from '@/document/edit';
import { checkReferences, REFERENCES } from '@/document/references';

const PLAIN_TEXT = /\.(name|createdAt|modifiedAt)$/;

/** The path of every string and image in the data model, from the compiler's own view of it. */
function stringsAndImagesInModel() {
  const file = resolve(__dirname, '../../document/model.ts');
  const paths = { '@/*': [resolve(__dirname, '../../*')] };
  const program = ts.createProgram([file], {
    strict: true,
    lib: ['lib.es2022.d.ts'],
    types: [],
    paths,
  });
  const checker = program.getTypeChecker();
  const root = checker
    .getExportsOfModule(checker.getSymbolAtLocation(program.getSourceFile(file)))
    .find(symbol => symbol.name === 'StudioDocument');
  const found = new Set();
  const visit = (type, path) => {
    const name = type.symbol?.name ?? '';
    if (type.flags & ts.TypeFlags.String || name.endsWith('Image')) found.add(path.join('.'));
    else if (type.isUnion()) type.types.forEach(member => visit(member, path));
    else if (name === 'ReadonlyMap') visit(checker.getTypeArguments(type)[1], path);
    else if (checker.isArrayType(type) || checker.isTupleType(type)) {
      checker.getTypeArguments(type).forEach(item => visit(item, [...path, '*']));
    } else if (type.flags & ts.TypeFlags.Object && !/\d+Array$/.test(name)) {
      type
        .getProperties()
        .forEach(field => visit(checker.getTypeOfSymbol(field), [...path, field.name]));
    }
  };
  visit(checker.getDeclaredTypeOfSymbol(root), []);
  return [...found];
}

test('every id and image field of the data model is declared', () => {
  const declared = Object.entries(REFERENCES).flatMap(([holder, fields]) =>
    Object.keys(fields).map(path => `${holder}.${path}`),
  );
  expect(
    stringsAndImagesInModel()
      .filter(path => !PLAIN_TEXT.test(path))
      .sort(),
  ).toEqual(declared.sort());
});

const withNodes = (...nodes) => putNodes(createEmptyDocument('Test'), ...nodes);

test('a node whose parent is missing moves to the root, and the user is told', () => {
  const { doc, notices } = checkReferences(
    withNodes(createGroupNode('A', { id: 'a', parentId: 'gone' })),
  );
  expect(doc.nodes.get('a').parentId).toBeNull();
  expect(notices).toEqual([expect.stringContaining('1 link ')]);
});

test('a cycle of parents is refused', () => {
  const doc = withNodes(
    createGroupNode('A', { id: 'a', parentId: 'b' }),
    createGroupNode('B', { id: 'b', parentId: 'a' }),
  );
  expect(() => checkReferences(doc)).toThrow('Could not read file: an object is inside itself.');
});

test('nesting is allowed to 200 and refused past it', () => {
  const chain = length =>
    withNodes(
      ...Array.from({ length }, (_, n) =>
        createGroupNode('G', { id: `${n}`, parentId: n ? `${n - 1}` : null }),
      ),
    );
  expect(checkReferences(chain(200)).notices).toEqual([]);
  expect(() => checkReferences(chain(201))).toThrow('more than 200 deep');
});
