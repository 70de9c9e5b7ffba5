import type { Node as GltfNode } from '@gltf-transform/core';
import type { Light as GltfLight } from '@gltf-transform/extensions';
import { DEFAULT_CAMERA, defaultLight } from '@/document/create';
import { RANGES } from '@/document/limits';
import type { Camera, Light } from '@/document/model';
import { focalLengthFor } from '@/document/scene';
import { asVec3, clamp, toDegrees } from '@/utils/math';
import type { LeftOut } from './leftOut';

export function cameraOn(node: GltfNode, leftOut: LeftOut): Camera | null {
  const source = node.getCamera();
  if (!source) return null;
  if (source.getType() !== 'perspective') {
    leftOut.add('orthographic cameras');
    return null;
  }
  const { min, max } = RANGES.focalLength;
  const focalLength = focalLengthFor(source.getYFov()) || DEFAULT_CAMERA.focalLength;
  return { ...DEFAULT_CAMERA, focalLength: clamp(focalLength, min, max) };
}

function coneOf(source: GltfLight): Pick<Light, 'spotAngle' | 'spotBlend'> {
  const outer = source.getOuterConeAngle();
  return {
    spotAngle: clamp(toDegrees(outer * 2), RANGES.spotAngle.min, RANGES.spotAngle.max),
    spotBlend: outer > 0 ? clamp(1 - source.getInnerConeAngle() / outer, 0, 1) : 0,
  };
}

export function lightOn(node: GltfNode, leftOut: LeftOut): Light | null {
  const source = node.getExtension<GltfLight>('KHR_lights_punctual');
  if (!source) return null;
  const type = source.getType();
  if (!['directional', 'point', 'spot'].includes(type)) {
    leftOut.add('lights of an unknown kind');
    return null;
  }
  if (source.getRange()) leftOut.add('the ranges of lights');
  return {
    ...defaultLight(type),
    ...(type === 'spot' && coneOf(source)),
    color: asVec3(source.getColor()),
    intensity: Math.max(0, source.getIntensity()),
  };
}
