import type { Camera, Environment, Light } from '@/document/model';
import { SENSOR_HEIGHT_MM } from '@/document/scene';
import type { AssetPath } from './layer';
import { numberText, tupleText, type Printer } from './printer';
import { printStudioData } from './studioData';

export const LIGHT_PRIM = 'Light';
export const CAMERA_PRIM = 'Camera';
export const ENVIRONMENT_PRIM = 'Environment';

/** USD measures a lens in tenths of the scene's unit, which here is the metre. */
const LENS_UNITS_PER_MM = 0.01;
const SENSOR_WIDTH_MM = 36;
/** A normalised sphere light of intensity 1 gives a quarter of a candela. */
const SPHERE_INTENSITY_PER_CANDELA = 4;

const float = (name: string, value: number): string => `float ${name} = ${numberText(value)}`;

export function writeLight(printer: Printer, light: Light): void {
  const write = (type: string, intensity: number, lines: string[], metadata?: string[]) => {
    const color = `color3f inputs:color = ${tupleText(light.color)}`;
    const all = [color, float('inputs:intensity', intensity), ...lines];
    printer.prim(`def ${type} "${LIGHT_PRIM}"`, all, metadata);
  };
  const normalised = 'bool inputs:normalize = true';
  const point = [normalised, float('inputs:radius', 0.001), 'bool treatAsPoint = true'];
  const pointIntensity = light.intensity * SPHERE_INTENSITY_PER_CANDELA;
  switch (light.type) {
    case 'directional':
      return write('DistantLight', light.intensity, [normalised]);
    case 'area':
      return write('RectLight', light.intensity, [
        float('inputs:width', light.size[0]),
        float('inputs:height', light.size[1]),
      ]);
    case 'point':
      return write('SphereLight', pointIntensity, point);
    case 'spot': {
      const cone = [
        float('inputs:shaping:cone:angle', light.spotAngle / 2),
        float('inputs:shaping:cone:softness', light.spotBlend),
      ];
      const shaping = ['prepend apiSchemas = ["ShapingAPI"]'];
      return write('SphereLight', pointIntensity, [...point, ...cone], shaping);
    }
  }
}

export function writeCamera(printer: Printer, camera: Camera): void {
  printer.prim(`def Camera "${CAMERA_PRIM}"`, [
    'float2 clippingRange = (0.001, 10000)',
    float('focalLength', camera.focalLength * LENS_UNITS_PER_MM),
    float('horizontalAperture', SENSOR_WIDTH_MM * LENS_UNITS_PER_MM),
    float('verticalAperture', SENSOR_HEIGHT_MM * LENS_UNITS_PER_MM),
    float('focusDistance', camera.focusDistance),
    float('fStop', camera.dofEnabled ? camera.aperture : 0),
  ]);
}

export function writeEnvironment(printer: Printer, sky: Environment, file: AssetPath | null): void {
  printer.open(`def DomeLight "${ENVIRONMENT_PRIM}"`);
  printStudioData(printer, { ...sky, image: file });
  printer.lines(
    file
      ? `asset inputs:texture:file = @${file.path}@`
      : `color3f inputs:color = ${tupleText(sky.color)}`,
    float('inputs:intensity', sky.intensity),
    // The centre of USD's dome looks along +Z, and ours along −Z.
    float('xformOp:rotateY', sky.rotation + 180),
    'uniform token[] xformOpOrder = ["xformOp:rotateY"]',
  );
  printer.close();
}
