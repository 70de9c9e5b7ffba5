/* global HermesInternal */
import { putNodes } from '@/document/edit';
import { evaluate } from '@/document/evaluate';
import { createProject } from '@/document/newProject';
import { readUsda } from '@/formats/usd/readUsda';
import { writeUsda } from '@/formats/usd/writeUsda';
import { isClosed, volumeOf } from '@/mesh/measure';
import { polygonCount } from '@/mesh/mesh';
import { raycastMesh } from '@/mesh/raycast';
import { shadeMesh } from '@/mesh/shading';
import { initialValues, runTool, TOOLS } from '@/modeling/tools';
import { decodeBase64, encodeBase64Pieces } from '@/services/files/base64';
import { runToEnd } from '@/utils/task';

function apply(tool, mesh, values = {}) {
  const selection = {
    mode: tool.modes.includes('polygon') ? 'polygon' : tool.modes[0],
    indices: Uint32Array.of(0),
  };
  return runToEnd(runTool(tool, { mesh, selection, values: { ...initialValues(tool), ...values } }))
    .mesh;
}

export async function main() {
  const start = createProject('Würfel "🎲"');
  const cube = [...start.nodes.values()].find(node => node.kind === 'mesh');
  const extruded = apply(
    TOOLS.find(tool => tool.id === 'extrude'),
    cube.mesh,
    { distance: 1 },
  );
  const edited = putNodes(start, { ...cube, mesh: extruded, subdivisionLevel: 2 });

  const [file] = encodeBase64Pieces(runToEnd(writeUsda(edited, () => '')));
  const { doc } = await readUsda(runToEnd(decodeBase64(file)), async () => null);
  const { mesh } = doc.nodes.get(cube.id);
  return {
    engine: typeof HermesInternal,
    name: doc.project.name,
    polygons: polygonCount(mesh),
    volume: volumeOf(mesh),
    closed: isClosed(mesh),
    drawnTriangles: shadeMesh(evaluate(doc, 0).instances[0].mesh, 30).indices.length / 3,
    rayDistance: raycastMesh(cube.mesh, { origin: [0.1, 3, 0.2], direction: [0, -1, 0] }).distance,
    volumesAfterTools: TOOLS.map(tool => volumeOf(apply(tool, cube.mesh))),
  };
}
