import { elementCount } from '@/modeling/selection';
import { Refusal } from '@/utils/errors';
import type { Task } from '@/utils/task';
import { bevelTool } from './bevel';
import { deleteTool } from './delete';
import { extrudeTool } from './extrude';
import { insetTool } from './inset';
import { loopCutTool } from './loopCut';
import { moveTool } from './move';
import { subdivideTool } from './subdivide';
import type { MeshEdit, Parameter, ParameterValues, Tool, ToolInput } from './tool';

export const TOOLS: readonly Tool[] = [
  moveTool,
  extrudeTool,
  insetTool,
  bevelTool,
  loopCutTool,
  subdivideTool,
  deleteTool,
];

export function initialValues(tool: Tool): ParameterValues {
  return Object.fromEntries(
    Object.entries(tool.parameters).map(([name, { initial }]) => [name, initial]),
  );
}

/** Holds the input to the tool's declaration, so that no tool checks it again. */
export function* runTool(tool: Tool, input: ToolInput): Task<MeshEdit> {
  const { mode, indices } = input.selection;
  const elements = tool.modes.map(allowed => `${allowed}s`).join(' or ');
  if (!tool.modes.includes(mode)) throw new Refusal(`${tool.name} works on ${elements}.`);
  if (tool.needsSelection && indices.length === 0) throw new Refusal(`Select ${mode}s first.`);
  if (indices.length > 0 && indices[indices.length - 1] >= elementCount(input.mesh, mode)) {
    throw new Refusal('The selection is no longer part of the mesh. Select again.');
  }
  const values = { ...initialValues(tool), ...input.values };
  for (const [name, parameter] of Object.entries(tool.parameters)) {
    const expected = unmetExpectation(parameter, values[name]);
    if (expected) throw new Refusal(`${parameter.label} must be ${expected}.`);
  }
  return yield* tool.run({ ...input, values });
}

function unmetExpectation(parameter: Parameter, value: unknown): string | null {
  if (parameter.kind === 'toggle') return typeof value === 'boolean' ? null : 'on or off';
  if (parameter.kind === 'choice') {
    const { options } = parameter;
    if (options.some(option => option.value === value)) return null;
    return options.map(option => option.label).join(' or ');
  }
  const { kind, min, max } = parameter;
  const inRange = typeof value === 'number' && value >= min && value <= max;
  const range = `from ${min} to ${max}`;
  if (kind === 'count')
    return inRange && Number.isInteger(value) ? null : `a whole number ${range}`;
  return inRange ? null : `${range}${kind === 'length' ? ' m' : ''}`;
}
