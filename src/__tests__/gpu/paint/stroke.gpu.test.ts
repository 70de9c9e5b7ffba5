import { createEmptyDocument, createMaterial, createMeshNode } from '@/document/create';
import { addNode, putMaterial, putNodes } from '@/document/edit';
import { evaluate } from '@/document/evaluate';
import { readGlb } from '@/formats/gltf/readGlb';
import { releaseDevice } from '@/gpu/device';
import { meshFromPolygons } from '@/mesh/mesh';
import { polygonNormals } from '@/mesh/normals';
import { triangulate } from '@/mesh/triangulate';
import { PRIMITIVES } from '@/modeling/primitives';
import { cubeMesh } from '@/modeling/primitives/cube';
import { initialValues, runTool, TOOLS } from '@/modeling/tools';
import { nodeImages } from '@/services/images/nodeImages.node';
import { editor, useEditor } from '@/stores/editorStore';
import { IDENTITY_TRANSFORM } from '@/utils/math';
import { runToEnd } from '@/utils/task';
import { withDevice } from '../../support/gpu';
import {
  blend,
  dragThrough,
  openForPainting,
  openNodes,
  paintAt,
  paintThrough,
  pixelsOf,
  sampleMap,
  viewFrom,
} from '../../support/painting';
import { describeWithShared, readShared } from '../../support/sharedFiles';

withDevice();

const RED = [255, 0, 0];
const BLUE = [0, 0, 255];
// The plain material's 0.7, as sRGB.
const GREY = [218, 218, 218];
// 200 points to the metre, so the 40-point brush has a radius of 0.1 m.
const FRONT = viewFrom([0, 0, 5], { span: 2 });
const onFront = (x, y) => [x, y, 0.5];

const cube = (transform = {}, fields = {}) =>
  createMeshNode('Cube', cubeMesh(), {
    transform: { ...IDENTITY_TRANSFORM, ...transform },
    ...fields,
  });
const materialOf = (id, slot = 0) =>
  editor.committed().materials.get(editor.committed().nodes.get(id).materialIds[slot]);

function openCube(...args) {
  const node = cube(...args);
  openNodes(node);
  return node.id;
}

function expectPaint(id, place, expected, channel) {
  for (const found of paintAt(id, place, channel)) {
    const close = found.every((part, at) => Math.abs(part - expected[at]) <= 2);
    expect({ place, paint: close ? expected : found }).toEqual({ place, paint: expected });
  }
}

async function until(condition) {
  while (!condition()) await new Promise(resolve => setTimeout(resolve, 1));
}
const previewHasMap = () => [...editor.doc().materials.values()].some(({ maps }) => maps.color);

describe('a stroke', () => {
  it('is as wide as the brush, and leaves the look of the rest', async () => {
    const id = openCube();
    await paintThrough(id, FRONT, [onFront(-0.3, 0.2), onFront(0.3, 0.2)]);
    [0.11, 0.2, 0.29].forEach(y => expectPaint(id, onFront(0, y), RED));
    [0.09, 0.31, -0.2].forEach(y => expectPaint(id, onFront(0, y), GREY));
    expect(materialOf(id)).toMatchObject({
      baseColor: [1, 1, 1, 1],
      maps: { color: { width: 1024 } },
    });
  });

  it('reaches only its opacity where it crosses itself, and a soft brush fades', async () => {
    const id = openCube();
    const scribble = Array.from({ length: 70 }, (_, at) => onFront(at % 2 ? 0.3 : -0.3, 0));
    await paintThrough(id, FRONT, scribble, { opacity: 0.5, colour: [0, 0, 0] });
    expectPaint(id, onFront(0, 0), [109, 109, 109]);
    await paintThrough(id, FRONT, [onFront(0, 0.3)], { hardness: 0, colour: [0, 0, 0] });
    expectPaint(id, onFront(0.05, 0.3), [109, 109, 109]);
  });

  it('shares the tiles that it did not touch', async () => {
    const id = openCube();
    await paintThrough(id, FRONT, [onFront(0, 0)]);
    const before = materialOf(id).maps.color;
    await paintThrough(id, FRONT, [onFront(0.3, 0.3)]);
    const changed = materialOf(id).maps.color.tiles.filter((tile, at) => tile !== before.tiles[at]);
    expect(changed.length).toBeGreaterThan(0);
    expect(changed.length).toBeLessThanOrEqual(4);
  });

  it.each([
    ['metallic', [255, 255, 255], [0, 0, 0], { metallic: 1 }],
    ['roughness', [255, 255, 255], [128, 128, 128], { roughness: 1 }],
    ['emission', [255, 255, 255], [0, 0, 0], { emission: [1, 1, 1], emissionStrength: 1 }],
  ])('bakes the %s value into its map and sets it to 1', async (channel, on, off, fields) => {
    const id = openCube();
    await paintThrough(id, FRONT, [onFront(0, 0)], { channel, colour: [1, 1, 1] });
    expectPaint(id, onFront(0, 0), on, channel);
    expectPaint(id, onFront(0.3, 0), off, channel);
    expect(materialOf(id)).toMatchObject({ ...fields, maps: { color: null } });
  });

  it('bakes in a tint that was chosen after painting', async () => {
    const id = openCube();
    await paintThrough(id, FRONT, [onFront(0, 0)]);
    editor.commit(
      putMaterial(editor.committed(), { ...materialOf(id), baseColor: [0.5, 0, 1, 1] }),
    );
    await paintThrough(id, FRONT, [onFront(0.3, 0)], { colour: [0, 1, 0] });
    expectPaint(id, onFront(0, 0), [188, 0, 0]);
    expectPaint(id, onFront(0.3, 0), [0, 255, 0]);
  });

  it.each([1, 0.002, 20])('crosses seams with no gap on a cube of %s m', async side => {
    const id = openCube({ scale: [side, side, side] });
    const scaled = place => place.map(part => part * side);
    const path = [
      [0, 0, 0.5],
      [0.5, 0, 0.5],
      [0.5, 0, 0],
      [0.5, 0.5, 0],
    ].map(scaled);
    await paintThrough(id, viewFrom(scaled([2, 1.5, 2.5])), path);
    for (const place of [
      [0.5, 0, 0.5],
      [0.5, 0.04, 0.5],
      [0.498, 0, 0.5],
      [0.5, 0.5, 0],
    ]) {
      expectPaint(id, scaled(place), RED);
    }
  });

  it.each([
    ['a cube', [1, 1, 1]],
    ['a mirrored cube', [-1, 1, 1]],
    ['a plate 1 mm thick', [1, 1, 0.001]],
  ])('stays off the far side of %s', async (_, scale) => {
    const id = openCube({ scale });
    await paintThrough(id, viewFrom([1, 0.5, 4]), [[0, 0, 0]], { size: 800 });
    for (const x of [-0.499, 0, 0.499]) {
      expectPaint(id, [x, 0.1, scale[2] / 2], RED);
      expectPaint(id, [x, 0.1, -scale[2] / 2], GREY);
    }
  });

  it('lands on the back of an open sheet when that is what is seen', async () => {
    const mesh = meshFromPolygons([-1, -1, 0, -1, 1, 0, 1, 1, 0, 1, -1, 0], [[0, 1, 2, 3]]);
    const sheet = createMeshNode('Sheet', mesh);
    openNodes(sheet);
    await paintThrough(sheet.id, FRONT, [[0, 0, 0]]);
    expectPaint(sheet.id, [0, 0, 0], RED);
  });

  it('marks neither an object in front, which shares its mesh and material, nor what that hides', async () => {
    const material = createMaterial();
    const painted = cube({}, { materialIds: [material.id] });
    const other = {
      ...cube({ position: [0.5, 0, 1.02] }),
      mesh: painted.mesh,
      materialIds: [material.id],
    };
    openForPainting(
      [painted, other].reduce(addNode, putMaterial(createEmptyDocument('Two'), material)),
    );
    const start = editor.committed();
    await paintThrough(painted.id, FRONT, [onFront(-0.4, 0), onFront(0.4, 0)]);
    expectPaint(painted.id, onFront(-0.02, 0), RED);
    expectPaint(painted.id, onFront(0.02, 0), GREY);
    expect(editor.committed().nodes.get(other.id)).toBe(start.nodes.get(other.id));
    expect(materialOf(other.id)).toBe(material);
  });

  it('gives two slots that shared a material a map each', async () => {
    const material = createMaterial();
    const mesh = { ...cubeMesh(), cornerUvs: null, polygonSlots: Uint16Array.of(0, 1, 0, 1, 0, 1) };
    const node = createMeshNode('Cube', mesh, { materialIds: [material.id, material.id] });
    openForPainting(addNode(putMaterial(createEmptyDocument('Slots'), material), node));
    await paintThrough(node.id, FRONT, [onFront(0, 0)]);
    expectPaint(node.id, onFront(0, 0), RED);
    for (const place of [
      [0, 0, -0.5],
      [0.5, 0, 0],
      [-0.5, 0, 0],
      [0, 0.5, 0],
      [0, -0.5, 0],
    ]) {
      expectPaint(node.id, place, GREY);
    }
  });

  it('leaves no specks on a sphere, even at its pole', async () => {
    const mesh = PRIMITIVES.find(({ name }) => name === 'Sphere').build();
    const sphere = createMeshNode('Sphere', mesh);
    openNodes(sphere);
    await paintThrough(sphere.id, viewFrom([0.5, 3, 1]), [[0, 0, 0]], { size: 800 });
    const pixels = pixelsOf(materialOf(sphere.id).maps.color);
    const { cornerUvs, cornerPoints, positions } = editor.committed().nodes.get(sphere.id).mesh;
    const coloursWhere = test =>
      new Set(
        Array.from(cornerPoints.keys())
          .filter(corner => test(positions[3 * cornerPoints[corner] + 1]))
          .map(corner => sampleMap(pixels, blend(cornerUvs, 2, [corner], [1])).join()),
      );
    expect(coloursWhere(y => y > 0.35)).toEqual(new Set([RED.join()]));
    expect(coloursWhere(y => y < -0.25)).toEqual(new Set([GREY.join()]));
  });

  it('paints again on a new device once the old one is lost', async () => {
    const id = openCube();
    await paintThrough(id, FRONT, [onFront(-0.3, 0)]);
    await releaseDevice();
    await paintThrough(id, FRONT, [onFront(0.3, 0)]);
    [-0.3, 0.3].forEach(x => expectPaint(id, onFront(x, 0), RED));
  });

  it('lands on a subdivided surface', async () => {
    const id = openCube({}, { subdivisionLevel: 2 });
    await paintThrough(id, FRONT, [[0, 0, 0]]);
    const { positions } = evaluate(editor.committed(), 0).instances[0].mesh;
    const tip = Math.max(...positions.filter((_, at) => at % 3 === 2));
    expectPaint(id, [0, 0, tip], RED);
    expectPaint(id, [0, 0, -tip], GREY);
  });

  it('keeps the paint of every map through paint, extrude, paint', async () => {
    const id = openCube();
    await paintThrough(id, FRONT, [onFront(-0.3, -0.2), onFront(0.1, -0.2)]);
    await paintThrough(id, FRONT, [onFront(0.3, 0.1)], { channel: 'metallic', colour: [1, 1, 1] });
    const node = editor.committed().nodes.get(id);
    const top =
      (polygonNormals(node.mesh).findIndex((part, at) => at % 3 === 1 && part > 0.9) - 1) / 3;
    const tool = TOOLS.find(({ id: toolId }) => toolId === 'extrude');
    const { mesh } = runToEnd(
      runTool(tool, {
        mesh: node.mesh,
        selection: { mode: 'polygon', indices: Uint32Array.of(top) },
        values: { ...initialValues(tool), distance: 1 },
      }),
    );
    editor.commit(putNodes(editor.committed(), { ...node, mesh }));
    const extruded = editor.committed();

    await paintThrough(id, FRONT, [onFront(0, 0.3), onFront(0, 0.8)], { colour: [0, 0, 1] });
    [0.3, 0.5, 0.8].forEach(y => expectPaint(id, onFront(0, y), BLUE));
    expectPaint(id, onFront(-0.3, -0.2), RED);
    expectPaint(id, onFront(0.3, 0.1), [255, 255, 255], 'metallic');
    expectPaint(id, onFront(-0.3, 0.1), [0, 0, 0], 'metallic');
    for (const place of [
      onFront(0.3, -0.2),
      onFront(0, 1.2),
      [0, 0.8, -0.5],
      [0.5, 0.5, 0],
      [0, 1.5, 0],
    ]) {
      expectPaint(id, place, GREY);
    }
    editor.undo();
    expect(editor.committed()).toBe(extruded);
  });

  it('is refused on a locked object', async () => {
    const id = openCube({}, { locked: true });
    await expect(paintThrough(id, FRONT, [onFront(0, 0)])).rejects.toThrow('Unlock');
    expect(editor.doc()).toBe(editor.committed());
  });
});

describe('strokes and history', () => {
  const PLACES = [-0.3, 0, 0.3].map(x => onFront(x, 0));

  it('keeps strokes made in one instant, and undoes them one at a time', async () => {
    const id = openCube();
    const start = editor.committed();
    await Promise.all(PLACES.map(place => paintThrough(id, FRONT, [place])));
    PLACES.forEach(place => expectPaint(id, place, RED));
    editor.undo();
    expectPaint(id, PLACES[2], GREY);
    editor.undo();
    expectPaint(id, PLACES[1], GREY);
    expectPaint(id, PLACES[0], RED);
    editor.undo();
    expect(editor.committed()).toBe(start);
  });

  it('does not bring an undone stroke back with the next one', async () => {
    const id = openCube();
    await paintThrough(id, FRONT, [PLACES[0]]);
    await paintThrough(id, FRONT, [PLACES[1]]);
    editor.undo();
    await paintThrough(id, FRONT, [PLACES[2]]);
    [RED, GREY, RED].forEach((paint, at) => expectPaint(id, PLACES[at], paint));
  });

  it('takes back the latest stroke when Undo comes while earlier ones are unfinished', async () => {
    const id = openCube();
    const strokes = PLACES.map(place => dragThrough(id, FRONT, [place]));
    await until(previewHasMap);
    strokes.forEach(stroke => stroke.end());
    editor.undo();
    await Promise.all(strokes.map(stroke => stroke.done));
    [RED, RED, GREY].forEach((paint, at) => expectPaint(id, PLACES[at], paint));
  });

  it('leaves nothing of a stroke that is cancelled or misses', async () => {
    const id = openCube();
    const start = editor.committed();
    const stroke = dragThrough(id, FRONT, PLACES);
    await until(previewHasMap);
    stroke.cancel();
    await paintThrough(id, FRONT, [onFront(0.9, 0.9)]);
    expect(editor.doc()).toBe(start);
    expect(useEditor.getState().canUndo).toBe(false);
  });
});

describeWithShared('CesiumMilkTruck', () => {
  it('takes paint and keeps its texture', async () => {
    const { doc } = await readGlb(readShared('samples/glb/CesiumMilkTruck.glb'), 'Truck');
    openForPainting(doc);
    const before = evaluate(doc, 0).instances.find(({ materials }) => materials.length > 1);
    const slot = before.materials.findIndex(({ maps }) => maps.color);
    const target = [0, 1.7, -1];
    await paintThrough(before.nodeId, viewFrom([10, 1.7, -1], { span: 6, target }), [target], {
      colour: [1, 0, 1],
    });

    const after = evaluate(editor.committed(), 0).instances.find(
      one => one.nodeId === before.nodeId,
    );
    const original = await nodeImages.decode(before.materials[slot].maps.color);
    const painted = pixelsOf(after.materials[slot].maps.color);
    const { corners, polygons } = triangulate(before.mesh);
    const errors = [];
    polygons.forEach((polygon, triangle) => {
      if (before.mesh.polygonSlots[polygon] !== slot) return;
      const own = Array.from(corners.subarray(3 * triangle, 3 * triangle + 3));
      const centre = ({ mesh }) => blend(mesh.cornerUvs, 2, own, [1 / 3, 1 / 3, 1 / 3]);
      const [old, now] = [sampleMap(original, centre(before)), sampleMap(painted, centre(after))];
      errors.push(Math.max(...old.map((part, at) => Math.abs(part - now[at]))));
    });
    expect(errors.filter(error => error > 16).length / errors.length).toBeLessThan(0.02);
    const magenta = new Uint32Array(painted.data.buffer).filter(texel => texel === 0xffff00ff);
    expect(magenta.length).toBeGreaterThan(2000);
  });
});
