import { Refusal } from '@/utils/errors';
import { memoByIdentity } from '@/utils/memo';

let current: Promise<GPUDevice> | null = null;

async function requestDevice(): Promise<GPUDevice> {
  const adapter = await navigator.gpu?.requestAdapter({ powerPreference: 'high-performance' });
  if (!adapter) throw new Refusal('This device has no graphics processor that supports WebGPU.');
  // Default limits only: many phones offer no more.
  return adapter.requestDevice();
}

/** The app's one device. Once it is lost, the next call gives a new one. */
export function acquireDevice(): Promise<GPUDevice> {
  if (!current) {
    const request = requestDevice();
    const forget = (): void => {
      if (current === request) current = null;
    };
    request.then(device => device.lost).then(forget, forget);
    current = request;
  }
  return current;
}

export async function releaseDevice(): Promise<void> {
  const request = current;
  current = null;
  (await request)?.destroy();
}

/** Pipelines and caches belong to a device, so a new device starts afresh. */
export const perDevice: <Value>(
  create: (device: GPUDevice) => Value,
) => (device: GPUDevice) => Value = memoByIdentity;
