import { MAP_CHANNELS, type MapChannel, type Material } from '@/document/model';
import type { MapImage } from '@/types/image';
import type { AssetPath } from './layer';
import { numberText, tupleText, type Printer } from './printer';
import { printStudioData } from './studioData';

export type AssetOf = (image: MapImage | null) => AssetPath | null;

const SURFACE_INPUTS: Record<MapChannel, { name: string; output: 'rgb' | 'g' | 'b' }> = {
  color: { name: 'diffuseColor', output: 'rgb' },
  metallic: { name: 'metallic', output: 'b' },
  roughness: { name: 'roughness', output: 'g' },
  emission: { name: 'emissiveColor', output: 'rgb' },
};

/** What a channel's map is multiplied by, as red, green and blue. */
function factorOf(material: Material, channel: MapChannel): number[] {
  if (channel === 'color') return material.baseColor.slice(0, 3);
  if (channel === 'emission') return material.emission.map(c => c * material.emissionStrength);
  return [material[channel], material[channel], material[channel]];
}

function surfaceInput(material: Material, channel: MapChannel, path: string): string {
  const { name, output } = SURFACE_INPUTS[channel];
  const input = `${output === 'rgb' ? 'color3f' : 'float'} inputs:${name}`;
  if (material.maps[channel]) return `${input}.connect = <${path}/${channel}Map.outputs:${output}>`;
  const factor = factorOf(material, channel);
  return `${input} = ${output === 'rgb' ? tupleText(factor) : numberText(factor[0])}`;
}

function textureLines(material: Material, channel: MapChannel, path: string, file: AssetPath) {
  const { output } = SURFACE_INPUTS[channel];
  return [
    'uniform token info:id = "UsdUVTexture"',
    `asset inputs:file = @${file.path}@`,
    `float4 inputs:scale = ${tupleText([...factorOf(material, channel), 1])}`,
    `token inputs:sourceColorSpace = "${output === 'rgb' ? 'sRGB' : 'raw'}"`,
    `float2 inputs:st.connect = <${path}/Uv.outputs:result>`,
    'token inputs:wrapS = "repeat"',
    'token inputs:wrapT = "repeat"',
    `${output === 'rgb' ? 'float3' : 'float'} outputs:${output}`,
  ];
}

/** The material itself, and the nearest UsdPreviewSurface for other programs. */
export function writeMaterial(
  printer: Printer,
  material: Material,
  path: string,
  assetOf: AssetOf,
): void {
  const maps = MAP_CHANNELS.map(channel => [channel, assetOf(material.maps[channel])] as const);
  printer.open(`def Material "${path.slice(path.lastIndexOf('/') + 1)}"`);
  printStudioData(printer, { ...material, maps: Object.fromEntries(maps) });
  printer.lines(`token outputs:surface.connect = <${path}/Surface.outputs:surface>`);
  printer.prim('def Shader "Surface"', [
    'uniform token info:id = "UsdPreviewSurface"',
    ...MAP_CHANNELS.map(channel => surfaceInput(material, channel, path)),
    `float inputs:ior = ${numberText(material.ior)}`,
    // UsdPreviewSurface has no transmission: glass is a surface that keeps its gloss at opacity 0.
    `float inputs:opacity = ${numberText(material.baseColor[3] * (1 - material.transmission))}`,
    'token outputs:surface',
  ]);
  if (maps.some(([, file]) => file)) {
    printer.prim('def Shader "Uv"', [
      'uniform token info:id = "UsdPrimvarReader_float2"',
      'string inputs:varname = "st"',
      'float2 outputs:result',
    ]);
  }
  for (const [channel, file] of maps) {
    if (!file) continue;
    printer.prim(`def Shader "${channel}Map"`, textureLines(material, channel, path, file));
  }
  printer.close();
}
