import * as fc from 'fast-check';
import { evaluate, sceneBounds } from '@/document/evaluate';
import { checkReferences, imagesOf } from '@/document/references';
import { readGlb } from '@/formats/gltf/readGlb';
import { isClosed, volumeOf } from '@/mesh/measure';
import { pointCount, triangleCount } from '@/mesh/mesh';
import { sizeOfBounds } from '@/utils/bounds';
import { Cancelled, UnreadableFile } from '@/utils/errors';
import { packGlb } from '../../support/glb';
import { samplesMatching } from '../../support/samples';
import { describeWithShared, readShared } from '../../support/sharedFiles';

const readSample = (name: string) => readGlb(readShared(`samples/glb/${name}.glb`), name);
const nodesOf = (doc, kind: string) => [...doc.nodes.values()].filter(node => node.kind === kind);
const near = (values: number[]) => values.map(value => expect.closeTo(value, 5));

describeWithShared('public GLB files', () => {
  it.each(samplesMatching(/^glb\/(?!.*(draco|meshopt))/))(
    '$file has the triangles and size that other tools measure',
    async ({ file, triangles, size, sizeUndeformed = size }) => {
      const { doc } = await readGlb(readShared(`samples/${file}`), 'Sample');
      expect(checkReferences(doc).notices).toEqual([]);
      const scene = evaluate(doc, 0);
      expect(scene.instances.reduce((sum, { mesh }) => sum + triangleCount(mesh), 0)).toBe(
        triangles,
      );
      sizeOfBounds(sceneBounds(scene)).forEach((side, axis) =>
        expect(Math.abs(side - sizeUndeformed[axis])).toBeLessThan(Math.max(...size) / 1000),
      );
    },
  );

  it('joins a cube’s 24 vertices into a closed solid and keeps its hard normals', async () => {
    const [{ mesh }] = nodesOf((await readSample('BoxInterleaved')).doc, 'mesh');
    expect([pointCount(mesh), isClosed(mesh), volumeOf(mesh)]).toEqual([
      8,
      true,
      expect.closeTo(1),
    ]);
    expect(new Set(mesh.cornerNormals.map(Math.abs))).toEqual(new Set([0, 1]));
  });

  it('shares the truck’s wheels and texture, and adds nothing', async () => {
    const { doc, notices } = await readSample('CesiumMilkTruck');
    const meshes = nodesOf(doc, 'mesh').map(node => node.mesh);
    expect([meshes.length, new Set(meshes).size]).toEqual([3, 2]);
    expect(imagesOf(doc)).toMatchObject([{ format: 'jpeg', width: 2048, height: 2048 }]);
    expect([...nodesOf(doc, 'camera'), ...nodesOf(doc, 'light')]).toEqual([]);
    expect(doc.environment).toMatchObject({ image: null, color: [0, 0, 0] });
    expect(notices).toContain('Left out: animation.');
  });

  it.each([
    ['Fox', /skins/],
    ['AnimatedMorphCube', /morph targets/],
    ['character', /not inside the file/],
    ['MultiUVTest', /UV layout/],
    ['VertexColorTest-quantized', /vertex colours/],
    ['TransmissionRoughnessTest', /inside glass/],
    ['cakeBirthday', /unlit/],
  ])('says what %s loses', async (name, notice) => {
    expect((await readSample(name)).notices.join('\n')).toMatch(notice);
  });

  it.each([
    ['DenseSphere-draco', 'Draco'],
    ['ShapeCollection-meshopt', 'meshopt'],
  ])('refuses %s with the cause', async (name, cause) => {
    await expect(readSample(name)).rejects.toThrow(`Could not read file: it needs ${cause}`);
  });

  it('reads or refuses a file with any byte changed', async () => {
    const original = readShared('samples/glb/BoxInterleaved.glb');
    await fc.assert(
      fc.asyncProperty(fc.nat(original.length - 1), fc.nat(255), async (at, value) => {
        const bytes = original.slice();
        bytes[at] = value;
        await readGlb(bytes, 'Box').then(
          ({ doc }) => expect(() => sceneBounds(evaluate(doc, 0))).not.toThrow(),
          error => expect(error).toBeInstanceOf(UnreadableFile),
        );
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});

const CORNERS = [0, 0, 0, 1, 0, 0, 0, 1, 0];
const UVS = [0, 0, 1, 0, 0, 1];

function triangleGlb(changes: object = {}, corners = CORNERS) {
  return packGlb(
    {
      scenes: [{ nodes: [0] }],
      nodes: [{ mesh: 0 }],
      meshes: [{ primitives: [{ attributes: { POSITION: 0, TEXCOORD_0: 1 }, material: 0 }] }],
      materials: [{}],
      bufferViews: [{ buffer: 0, byteLength: 60 }],
      accessors: [
        { bufferView: 0, componentType: 5126, count: 3, type: 'VEC3' },
        { bufferView: 0, byteOffset: 36, componentType: 5126, count: 3, type: 'VEC2' },
      ],
      ...changes,
    },
    Float32Array.from([...corners, ...UVS]),
  );
}

describe('a hand-written GLB', () => {
  it('gives material values', async () => {
    const extensions = {
      KHR_materials_ior: { ior: 1.33 },
      KHR_materials_transmission: { transmissionFactor: 0.9 },
      KHR_materials_emissive_strength: { emissiveStrength: 12 },
    };
    const pbrMetallicRoughness = { baseColorFactor: [0.1, 0.2, 0.3, 0.4], roughnessFactor: 0.25 };
    const materials = [{ extensions, pbrMetallicRoughness, emissiveFactor: [1, 0.5, 0] }];
    const glb = triangleGlb({ materials, extensionsUsed: Object.keys(extensions) });
    const { doc, notices } = await readGlb(glb, 'Water');
    expect(notices).toEqual([]);
    expect([...doc.materials.values()]).toMatchObject([
      {
        baseColor: [0.1, 0.2, 0.3, 1],
        metallic: 1,
        roughness: 0.25,
        emission: [1, 0.5, 0],
        emissionStrength: 12,
        ior: 1.33,
        transmission: 0.9,
      },
    ]);
  });

  it('bakes the texture transform into upward UVs, and leaves an outside image unread', async () => {
    const transform = { offset: [0.5, 0.25], rotation: Math.PI / 2, scale: [2, 3] };
    const baseColorTexture = { index: 0, extensions: { KHR_texture_transform: transform } };
    const glb = triangleGlb({
      extensionsUsed: ['KHR_texture_transform'],
      materials: [{ pbrMetallicRoughness: { baseColorTexture } }],
      textures: [{ source: 0 }],
      images: [{ uri: 'wood.png' }],
    });
    const { doc, notices } = await readGlb(glb, 'Wood');
    const [{ mesh }] = nodesOf(doc, 'mesh');
    expect([...mesh.cornerUvs]).toEqual(near([0.5, 0.75, 0.5, 2.75, 3.5, 0.75]));
    expect([...mesh.cornerNormals]).toEqual(near([0, 0, 1, 0, 0, 1, 0, 0, 1]));
    expect(notices).toEqual(['Left out: the texture “wood.png”, which is not inside the file.']);
  });

  it('gives a node’s camera and light as its children, and makes the first camera active', async () => {
    const spot = { innerConeAngle: Math.PI / 8, outerConeAngle: Math.PI / 6 };
    const glb = triangleGlb({
      extensionsUsed: ['KHR_lights_punctual'],
      extensions: { KHR_lights_punctual: { lights: [{ type: 'spot', intensity: 40, spot }] } },
      cameras: [{ type: 'perspective', perspective: { yfov: Math.PI / 2, znear: 0.1 } }],
      scenes: [{ nodes: [0, 1] }],
      nodes: [
        { mesh: 0, camera: 0, extensions: { KHR_lights_punctual: { light: 0 } } },
        { camera: 0 },
      ],
    });
    const { doc } = await readGlb(glb, 'Lit');
    const [{ id: parentId }] = nodesOf(doc, 'mesh');
    expect(doc.nodes.get(doc.project.activeCameraId)).toMatchObject({
      parentId,
      camera: { focalLength: expect.closeTo(12) },
    });
    const light = { intensity: 40, spotAngle: expect.closeTo(60), spotBlend: expect.closeTo(0.25) };
    expect(nodesOf(doc, 'light')).toMatchObject([{ parentId, light }]);
  });

  const chain = Array.from({ length: 201 }, (_, at) => ({ children: at < 200 ? [at + 1] : [] }));
  it.each([
    ['it is empty', new Uint8Array(0)],
    ['it is not a GLB model', new TextEncoder().encode('solid cube, written as text')],
    ['it is cut short', triangleGlb().slice(0, -8)],
    ['its geometry runs past', triangleGlb({ bufferViews: [{ buffer: 0, byteLength: 12 }] })],
    [
      'its geometry is in another file',
      triangleGlb({ buffers: [{ uri: 'a.bin', byteLength: 60 }] }),
    ],
    ['a mesh has a point that is not a number', triangleGlb({}, [NaN, ...CORNERS.slice(1)])],
    ['its objects are nested more than 200 deep', triangleGlb({ nodes: chain })],
    ['its scene is empty', triangleGlb({ nodes: [{ children: [1] }, { children: [0] }] })],
  ])('is refused when %s', async (cause, bytes) => {
    await expect(readGlb(bytes, 'Bad')).rejects.toThrow(`Could not read file: ${cause}`);
  });

  it('can be cancelled', async () => {
    const reading = readGlb(triangleGlb(), 'Late', { signal: { aborted: true } });
    await expect(reading).rejects.toBeInstanceOf(Cancelled);
  });
});
