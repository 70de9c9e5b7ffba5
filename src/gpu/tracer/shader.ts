import { perDevice } from '@/gpu/device';
import { MICROFACET_WGSL } from '@/gpu/shaders/microfacet.wgsl';
import { BINDINGS_WGSL } from './wgsl/bindings.wgsl';
import { BSDF_WGSL } from './wgsl/bsdf.wgsl';
import { INTEGRATOR_WGSL } from './wgsl/integrator.wgsl';
import { LIGHTS_WGSL } from './wgsl/lights.wgsl';
import { SAMPLER_WGSL } from './wgsl/sampler.wgsl';
import { SKY_WGSL } from './wgsl/sky.wgsl';
import { SURFACE_WGSL } from './wgsl/surface.wgsl';
import { TRAVERSAL_WGSL } from './wgsl/traversal.wgsl';

/** Constants of the shader, so that a scene pays only for what it has. */
export interface ShaderFeatures {
  readonly STACK_SIZE: number;
  readonly HAS_INSTANCES: boolean;
  readonly HAS_MAPS: boolean;
  readonly HAS_OPACITY: boolean;
  readonly HAS_GLOSS: boolean;
  readonly HAS_GLASS: boolean;
  readonly HAS_LAMPS: boolean;
  readonly HAS_AREA_LAMPS: boolean;
  readonly HAS_EMITTERS: boolean;
  readonly HAS_SKY_IMAGE: boolean;
  readonly SAMPLES_SKY: boolean;
}

const SOURCE = [
  BINDINGS_WGSL,
  MICROFACET_WGSL,
  SAMPLER_WGSL,
  SURFACE_WGSL,
  TRAVERSAL_WGSL,
  BSDF_WGSL,
  SKY_WGSL,
  LIGHTS_WGSL,
  INTEGRATOR_WGSL,
].join('');

const pipelinesOf = perDevice(() => new Map<string, GPUComputePipeline>());

export async function tracerPipeline(
  device: GPUDevice,
  features: ShaderFeatures,
): Promise<GPUComputePipeline> {
  const constants = Object.entries(features)
    .map(([name, value]) => `const ${name} = ${value};\n`)
    .join('');
  const pipeline =
    pipelinesOf(device).get(constants) ??
    (await device.createComputePipelineAsync({
      layout: 'auto',
      compute: {
        module: device.createShaderModule({ code: constants + SOURCE }),
        entryPoint: 'main',
      },
    }));
  pipelinesOf(device).set(constants, pipeline);
  return pipeline;
}
