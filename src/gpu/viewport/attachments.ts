import { perDevice } from '@/gpu/device';
import { DEPTH_FORMAT, SAMPLE_COUNT } from './pipeline';

export interface Attachments {
  readonly samples: GPUTextureView;
  readonly depth: GPUTextureView;
  readonly silhouette: GPUTextureView;
}

const cacheOf = perDevice(() => ({
  key: '',
  textures: [] as GPUTexture[],
  attachments: null as Attachments | null,
}));

/** The working textures for a target. One set is kept, as one viewport draws at a time. */
export function attachmentsFor(device: GPUDevice, target: GPUTexture): Attachments {
  const { width, height } = target;
  const cache = cacheOf(device);
  const key = `${width} ${height} ${target.format}`;
  if (cache.attachments && cache.key === key) return cache.attachments;

  cache.textures.splice(0).forEach(texture => texture.destroy());
  const create = (format: GPUTextureFormat, sampleCount: number): GPUTextureView => {
    const { RENDER_ATTACHMENT, TEXTURE_BINDING } = GPUTextureUsage;
    const usage = RENDER_ATTACHMENT | (sampleCount === 1 ? TEXTURE_BINDING : 0);
    const texture = device.createTexture({ size: [width, height], format, sampleCount, usage });
    cache.textures.push(texture);
    return texture.createView();
  };
  cache.key = key;
  cache.attachments = {
    samples: create(target.format, SAMPLE_COUNT),
    depth: create(DEPTH_FORMAT, SAMPLE_COUNT),
    silhouette: create(target.format, 1),
  };
  return cache.attachments;
}
