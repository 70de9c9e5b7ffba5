import { extname } from 'node:path';
import { parseArgs } from 'node:util';
import { MAX_IMAGE_SIDE, RANGES } from '@/document/limits';
import type { Size } from '@/types/geometry';
import { Refusal } from '@/utils/errors';

const USAGE =
  'Usage: studio render IN OUT --size WxH --samples N [--environment FILE] [--transparent] [--frame N]';

export interface RenderOptions extends Size {
  readonly input: string;
  readonly output: string;
  readonly format: 'png' | 'exr';
  readonly samples: number;
  readonly environment: string | null;
  readonly transparent: boolean;
  readonly frame: number | null;
}

function wholeNumber(name: string, text: string, min: number, max: number): number {
  const value = /^-?\d+$/.test(text) ? Number(text) : NaN;
  if (value >= min && value <= max) return value;
  throw new Refusal(`${name} must be a whole number from ${min} to ${max}.`);
}

export function parseRenderOptions(args: string[]): RenderOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      size: { type: 'string' },
      samples: { type: 'string' },
      environment: { type: 'string' },
      transparent: { type: 'boolean', default: false },
      mode: { type: 'string', default: 'path' },
      frame: { type: 'string' },
      frames: { type: 'string' },
      traversal: { type: 'string', default: 'software' },
    },
  });
  const sides = values.size?.split('x');
  if (positionals.length !== 2 || sides?.length !== 2 || !values.samples) throw new Refusal(USAGE);
  if (values.mode !== 'path') throw new Refusal('Only --mode path is available.');
  if (values.traversal !== 'software') throw new Refusal('Only --traversal software is available.');
  if (values.frames) throw new Refusal('Only stills can be rendered. Choose one with --frame.');

  const [input, output] = positionals;
  const format = extname(output).slice(1).toLowerCase();
  if (format !== 'png' && format !== 'exr') throw new Refusal('OUT must end in .png or .exr.');
  return {
    input,
    output,
    format,
    width: wholeNumber('The width', sides[0], 1, MAX_IMAGE_SIDE),
    height: wholeNumber('The height', sides[1], 1, MAX_IMAGE_SIDE),
    samples: wholeNumber('--samples', values.samples, RANGES.samples.min, RANGES.samples.max),
    environment: values.environment ?? null,
    transparent: values.transparent,
    frame: values.frame === undefined ? null : wholeNumber('--frame', values.frame, -1e6, 1e6),
  };
}
