import { BLACK_SKY } from '@/document/create';
import { identifyImage } from '@/formats/image';
import { MERGED_TRIANGLES } from '@/gpu/tracer/mergePlacements';
import { meshFromPolygons } from '@/mesh/mesh';
import { cubeMesh } from '@/modeling/primitives/cube';
import type { Vec3 } from '@/types/geometry';
import { rotationLookingAlong } from '@/utils/math';
import { withDevice } from '../../support/gpu';
import { cameraAt, lamp, meanRadiance, place, SQUARE, WHITE_SKY } from '../../support/tracerScenes';

withDevice();

const WALL = place(SQUARE, {}, { scale: [20, 20, 20] });
const GLASS = { ior: 1.5, transmission: 1, roughness: 0 };

function expectNear(actual: number, expected: number, share = 0.01) {
  expect(actual).toBeGreaterThan(expected * (1 - share));
  expect(actual).toBeLessThan(expected * (1 + share));
}

/** The form factor from a point to a parallel square centred above it. */
function squareFormFactor(side: number, height: number) {
  const ratio = side / 2 / Math.hypot(side / 2, height);
  return (4 / Math.PI) * ratio * Math.atan(ratio);
}

describe('a white furnace', () => {
  const activeCamera = cameraAt([2, 1.5, 2.5], [-2, -1.5, -2.5], 150);
  test.each([
    ['matte', {}, 0.005],
    ['glossy plastic', { ior: 1.5, roughness: 0.2 }, 0.02],
    ['rough plastic', { ior: 1.5, roughness: 0.7 }, 0.03],
    ['polished metal', { metallic: 1, roughness: 0.1 }, 0.005],
    ['glass', GLASS, 0.01],
  ])('hides white %s', async (_, material, share) => {
    const instances = [
      place(cubeMesh(), material),
      place(cubeMesh(), material, { position: [0.4, -1.1, 0.5] }),
    ];
    expectNear(await meanRadiance({ instances, activeCamera, environment: WHITE_SKY }), 1, share);
  });

  test('inside a glowing box, every bounce adds up to emission / (1 − albedo)', async () => {
    const box = place(cubeMesh(), { baseColor: [0.6, 0.6, 0.6, 1], emission: [1, 1, 1] });
    expectNear(await meanRadiance({ instances: [box], activeCamera: cameraAt([0, 0, 0]) }), 2.5);
  });
});

describe('a white matte wall', () => {
  const sixtyDegrees: Vec3 = [Math.sqrt(3), 0, -1];
  test.each([
    ['a facing sun', [lamp('directional', { intensity: Math.PI }, [0, 0, 0])], 1],
    ['a slanting sun', [lamp('directional', { intensity: Math.PI }, [0, 0, 0], sixtyDegrees)], 0.5],
    ['a point', [lamp('point', { intensity: 10 }, [3, 0, 4])], (10 * 0.8) / 25 / Math.PI],
    ['a spot', [lamp('spot', { intensity: 10 }, [0, 0, 2])], 10 / 4 / Math.PI],
    [
      'an area',
      [lamp('area', { intensity: 3, size: [2, 2] }, [0, 0, 0.5])],
      3 * squareFormFactor(2, 0.5),
    ],
    [
      'a sun, a point and an area at once',
      [
        lamp('directional', { intensity: Math.PI }, [0, 0, 0]),
        lamp('point', { intensity: 8 * Math.PI }, [0, 0, 2]),
        lamp('area', { intensity: 3, size: [1, 1] }, [0, 0, 0.5]),
      ],
      1 + 2 + 3 * squareFormFactor(1, 0.5),
    ],
  ])('under %s', async (_, lights, expected) => {
    expectNear(await meanRadiance({ instances: [WALL], lights }), expected);
  });

  test('is dark outside a spot, behind an area and in a shadow', async () => {
    const lights = [
      lamp('spot', { spotAngle: 45 }, [1, 0, 2]),
      lamp('area', {}, [0, 0, 2], [0, 0, 1]),
      lamp('point', {}, [-4, 0, 4]),
    ];
    const blocker = place(SQUARE, { baseColor: [0, 0, 0, 1] }, { position: [-2, 0, 2] });
    expect(await meanRadiance({ instances: [WALL, blocker], lights })).toBe(0);
  });

  test.each([0.002, 20])('under an emissive square %d m wide', async side => {
    const scale: Vec3 = [side, side, side];
    const glow = { baseColor: [0, 0, 0, 1], emission: [1, 1, 1], emissionStrength: 5 };
    const instances = [
      place(SQUARE, {}, { scale }),
      place(SQUARE, glow, { scale, position: [0, 0, side] }),
    ];
    const activeCamera = cameraAt([0, 0, side / 2]);
    expectNear(await meanRadiance({ instances, activeCamera }), 5 * squareFormFactor(1, 1));
  });

  test('gets half the light from a half-opaque emitter', async () => {
    const glow = { baseColor: [0, 0, 0, 0.5], emission: [1, 1, 1] };
    const instances = [WALL, place(SQUARE, glow, { position: [0, 0, 2] })];
    expectNear(await meanRadiance({ instances }), squareFormFactor(1, 2) / 2);
  });

  test('gets half the sun through a half-opaque sheet', async () => {
    const sheet = place(SQUARE, { baseColor: [0, 0, 0, 0.5] }, { position: [0, 0, 2] });
    const lights = [lamp('directional', { intensity: Math.PI }, [0, 0, 0])];
    expectNear(await meanRadiance({ instances: [WALL, sheet], lights }), 0.5, 0.04);
  });
});

test('a glass slab passes (1 − R) / (1 + R) of the light, shifted by Snell’s law', async () => {
  const slab = place(cubeMesh(), GLASS, { scale: [-20, 20, 1] });
  const glowAt = (x: number) =>
    place(
      SQUARE,
      { baseColor: [0, 0, 0, 1], emission: [1, 1, 1] },
      { position: [x, 0, -0.6], scale: [0.2, 0.2, 1] },
    );
  expectNear(await meanRadiance({ instances: [slab, glowAt(0)] }), 0.96 / 1.04);

  // At 45°, each face reflects 5.03%.
  const activeCamera = cameraAt([-0.5, 0, 1], [1, 0, -1]);
  const shift = Math.tan(Math.asin(Math.SQRT1_2 / 1.5));
  expectNear(
    await meanRadiance({ instances: [slab, glowAt(shift + 0.1)], activeCamera }),
    0.9497 ** 2,
  );
});

describe('an environment', () => {
  const [width, height] = [64, 32];
  /** A Radiance file whose texels are whole numbers below 256. */
  function skyWith(radiance: (x: number, y: number) => number, rotation = 0) {
    const header = `#?RADIANCE\nFORMAT=32-bit_rle_rgbe\n\n-Y ${height} +X ${width}\n`;
    const texels = Array.from({ length: width * height }, (_, at) => {
      const value = radiance(at % width, Math.floor(at / width));
      return value > 0 ? [value, value, value, 136] : [0, 0, 0, 0];
    });
    const bytes = Uint8Array.from([...new TextEncoder().encode(header), ...texels.flat()]);
    return { ...BLACK_SKY, image: identifyImage(bytes), rotation };
  }

  test('has +X in its right half, and turns about +Y', async () => {
    const rightHalf = (x: number) => (x >= width / 2 ? 2 : 0);
    const seen = (direction: Vec3, rotation: number) =>
      meanRadiance({
        environment: skyWith(rightHalf, rotation),
        activeCamera: cameraAt([0, 0, 0], direction),
      });
    expectNear(await seen([1, 0, 0], 0), 2);
    expect(await seen([-1, 0, 0], 0)).toBe(0);
    expectNear(await seen([0, 0, -1], 90), 2);
  });

  test('lights a wall with a small sun, wherever it is turned', async () => {
    // Four texels about +Z, each (π / 32)² steradians.
    const sun = (x: number, y: number) => ((x + 1) % width < 2 && Math.abs(y - 15.5) < 1 ? 100 : 0);
    const facing = (100 * 4 * (Math.PI / height) ** 2) / Math.PI;
    expectNear(await meanRadiance({ instances: [WALL], environment: skyWith(sun) }), facing);
    expectNear(
      await meanRadiance({ instances: [WALL], environment: skyWith(sun, 60) }),
      facing / 2,
    );
  });

  test.each([
    ['metal', { metallic: 1, roughness: 0.5 }],
    ['plastic', { ior: 1.5, roughness: 0.4 }],
    ['frosted glass', { ...GLASS, roughness: 0.6 }],
  ])('gives the same light on rough %s whether or not it is sampled', async (_, material) => {
    // The two halves of a sky are sampled, and add up to an even sky, which is not.
    const scene = {
      instances: [place(SQUARE, material)],
      activeCamera: cameraAt([1, 0, 1], [-1, 0, -1]),
    };
    const halves = [0, 180].map(turn => skyWith(x => (x < width / 2 ? 1 : 0), turn));
    const first = await meanRadiance({ ...scene, environment: halves[0] });
    const second = await meanRadiance({ ...scene, environment: halves[1] });
    expectNear(first + second, await meanRadiance({ ...scene, environment: WHITE_SKY }), 0.015);
  });
});

test('instances too large to merge shade, glow and cast light where their matrices put them', async () => {
  const cells = Math.ceil(Math.sqrt(MERGED_TRIANGLES / 2)) + 1;
  const row = cells + 1;
  const grid = meshFromPolygons(
    Array.from({ length: row * row }, (_, at) => [
      (at % row) / cells - 0.5,
      Math.floor(at / row) / cells - 0.5,
      0,
    ]).flat(),
    Array.from({ length: cells * cells }, (_, cell) => {
      const at = cell + Math.floor(cell / cells);
      return [at, at + 1, at + row + 1, at + row];
    }),
  );
  const rotation = rotationLookingAlong([0, -1, 0]);
  const instances = [
    place(
      grid,
      { baseColor: [0.5, 0.5, 0.5, 1] },
      { rotation, position: [5, 1, 0], scale: [-3, 7, 2] },
    ),
    place(
      grid,
      { baseColor: [0, 0, 0, 1], emission: [1, 1, 1] },
      { rotation, position: [5, 2, 0], scale: [2, 2, 9] },
    ),
    place(cubeMesh(), {}, { position: [5, -3, 0] }),
  ];
  const activeCamera = cameraAt([5, 1.5, 0], [0, -1, 0]);
  expectNear(await meanRadiance({ instances, activeCamera }), 0.5 * squareFormFactor(2, 1));
});
