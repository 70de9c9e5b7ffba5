import type { Mesh } from '@/mesh/mesh';
import { initialValues } from '@/modeling/tools';
import type { ParameterValues, Tool } from '@/modeling/tools/tool';
import { boundsOfPoints, sizeOfBounds } from '@/utils/bounds';
import { clamp, IDENTITY_MATRIX } from '@/utils/math';

/** The longest side in the mesh's own space, or 1 if it has no extent. */
export function sizeOfMesh(mesh: Mesh): number {
  const bounds = boundsOfPoints(mesh.positions, IDENTITY_MATRIX);
  return (bounds && Math.max(...sizeOfBounds(bounds))) || 1;
}

/** Declared lengths suit a model of about a metre, so they follow its size by powers of ten. */
export function startingValues(tool: Tool, mesh: Mesh): ParameterValues {
  const magnitude = 10 ** Math.round(Math.log10(sizeOfMesh(mesh)) - 0.25);
  const values = { ...initialValues(tool) };
  for (const [name, parameter] of Object.entries(tool.parameters)) {
    if (parameter.kind === 'length') {
      values[name] = clamp(parameter.initial * magnitude, parameter.min, parameter.max);
    }
  }
  return values;
}
