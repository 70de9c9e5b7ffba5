import { resolve } from 'node:path';
import { runOnHermes } from '../../../bench/hermes/runOnHermes';
import { main } from './smokeProgram';

test('on Hermes, a cube is modeled, saved and opened again as it is on Node', async () => {
  const onNode = await main();
  expect(runOnHermes(resolve(__dirname, '../../..'), 'src/__tests__/hermes/smokeProgram')).toEqual({
    engine: 'object',
    name: 'Würfel "🎲"',
    polygons: 10,
    volume: expect.closeTo(2, 6),
    closed: true,
    drawnTriangles: 10 * 16 * 2,
    rayDistance: 2.5,
    volumesAfterTools: onNode.volumesAfterTools.map(volume => expect.closeTo(volume, 6)),
  });
});
