import { bufferFrom } from '@/gpu/buffers';
import { perDevice } from '@/gpu/device';

type Numbers = Float32Array | Uint32Array;

const cacheOf = perDevice(() => ({
  buffers: new Map<Numbers, GPUBuffer>(),
  used: new Set<Numbers>(),
}));

/** An immutable array on the GPU, uploaded once. Ask again for each pass: unused ones are freed. */
export function arrayBuffer(device: GPUDevice, numbers: Numbers): GPUBuffer {
  const { buffers, used } = cacheOf(device);
  let buffer = buffers.get(numbers);
  if (!buffer) {
    const { VERTEX, INDEX, UNIFORM, STORAGE } = GPUBufferUsage;
    buffer = bufferFrom(device, numbers, VERTEX | INDEX | UNIFORM | STORAGE);
    buffers.set(numbers, buffer);
  }
  used.add(numbers);
  return buffer;
}

/** Frees what nobody asked for since the last call. Undo history would otherwise keep it all. */
export function freeUnusedBuffers(device: GPUDevice): void {
  const { buffers, used } = cacheOf(device);
  buffers.forEach((buffer, numbers) => {
    if (used.has(numbers)) return;
    buffer.destroy();
    buffers.delete(numbers);
  });
  used.clear();
}
