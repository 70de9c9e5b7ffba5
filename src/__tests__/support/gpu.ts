import { acquireDevice, releaseDevice } from '@/gpu/device';

/** The app's device for a test file. A WebGPU validation error fails the test that caused it. */
export function withDevice() {
  const gpu = { device: undefined as GPUDevice };
  beforeEach(async () => {
    gpu.device = await acquireDevice();
    gpu.device.pushErrorScope('validation');
  });
  afterEach(async () => {
    const error = await gpu.device.popErrorScope();
    if (error) throw new Error(error.message);
  });
  afterAll(releaseDevice);
  return gpu;
}
