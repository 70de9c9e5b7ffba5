import type { Size } from '@/types/geometry';
import { asVec3 } from '@/utils/math';
import { memoByIdentity } from '@/utils/memo';
import { arrayBuffer } from './arrayBuffers';
import type { OrbitView } from './orbit';

export const SAMPLE_COUNT = 4;
export const DEPTH_FORMAT: GPUTextureFormat = 'depth24plus';

export interface PipelineRecipe {
  readonly code: string;
  readonly vertex?: string;
  readonly fragment?: string;
  readonly buffers?: GPUVertexBufferLayout[];
  readonly topology?: GPUPrimitiveTopology;
  /** Solid writes depth, tested is blended where nothing hides it, and over is blended on top. */
  readonly layer: 'solid' | 'tested' | 'over';
}

/** What each part of the picture is drawn with. */
export interface Painter {
  readonly device: GPUDevice;
  readonly pass: GPURenderPassEncoder;
  readonly format: GPUTextureFormat;
  readonly view: Float32Array;
}

/** An array stands for its buffer. */
export type Resource = Float32Array | Uint32Array | GPUTextureView | GPUSampler;

const BLEND: GPUBlendState = {
  color: { srcFactor: 'src-alpha', dstFactor: 'one-minus-src-alpha' },
  alpha: {},
};

export function packView(view: OrbitView, target: Size): Float32Array {
  return Float32Array.from([
    ...view.viewProjection,
    ...asVec3(view.eyeMatrix, 12),
    Number(view.orthographic),
    ...asVec3(view.eyeMatrix, 8),
    target.width / view.width,
    view.width,
    view.height,
  ]);
}

function createPipeline({ device, format }: Painter, recipe: PipelineRecipe): GPURenderPipeline {
  const module = device.createShaderModule({ code: recipe.code });
  const solid = recipe.layer === 'solid';
  // The picture stays opaque: its alpha is the one that it was cleared to.
  const writeMask = GPUColorWrite.RED | GPUColorWrite.GREEN | GPUColorWrite.BLUE;
  return device.createRenderPipeline({
    layout: 'auto',
    vertex: { module, entryPoint: recipe.vertex ?? 'vertexMain', buffers: recipe.buffers ?? [] },
    fragment: {
      module,
      entryPoint: recipe.fragment ?? 'fragmentMain',
      targets: [solid ? { format, writeMask } : { format, writeMask, blend: BLEND }],
    },
    primitive: { topology: recipe.topology ?? 'triangle-list' },
    depthStencil: {
      format: DEPTH_FORMAT,
      depthWriteEnabled: solid,
      depthCompare: recipe.layer === 'over' ? 'always' : 'less-equal',
    },
    // Cuts out the holes in a colour map with no sorting.
    multisample: { count: SAMPLE_COUNT, alphaToCoverageEnabled: solid },
  });
}

const pipelinesOf = memoByIdentity((_recipe: PipelineRecipe) =>
  memoByIdentity((_device: GPUDevice) => new Map<GPUTextureFormat, GPURenderPipeline>()),
);

/** Sets the recipe's pipeline with the view and these resources as group 0, in binding order. */
export function applyRecipe(
  painter: Painter,
  recipe: PipelineRecipe,
  resources: readonly Resource[] = [],
): GPURenderPipeline {
  const byFormat = pipelinesOf(recipe)(painter.device);
  const pipeline = byFormat.get(painter.format) ?? createPipeline(painter, recipe);
  byFormat.set(painter.format, pipeline);
  painter.pass.setPipeline(pipeline);
  bindGroup(painter, pipeline, 0, [painter.view, ...resources]);
  return pipeline;
}

export function bindGroup(
  { device, pass }: Painter,
  pipeline: GPURenderPipeline,
  group: number,
  resources: readonly Resource[],
): void {
  const entries = resources.map((resource, binding) => ({
    binding,
    resource: ArrayBuffer.isView(resource) ? { buffer: arrayBuffer(device, resource) } : resource,
  }));
  const layout = pipeline.getBindGroupLayout(group);
  pass.setBindGroup(group, device.createBindGroup({ layout, entries }));
}
