import { FloatType } from 'three';
import { EXRLoader } from 'three/examples/jsm/loaders/EXRLoader.js';

/** Reads an EXR with three's loader, which gives the bottom row first. */
export function readExrUpward(bytes: Uint8Array) {
  const { width, height, data } = new EXRLoader()
    .setDataType(FloatType)
    .parse(bytes.slice().buffer);
  return { width, height, data };
}
