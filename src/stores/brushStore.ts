import { create } from 'zustand';
import type { MapChannel } from '@/document/model';
import type { Brush } from '@/gpu/paint/brush';
import type { Rgb } from '@/types/geometry';

export interface BrushSettings extends Omit<Brush, 'colour'> {
  /** Each map remembers what was last painted on it. */
  readonly colours: Readonly<Record<MapChannel, Rgb>>;
}

export const useBrush = create<BrushSettings>(() => ({
  channel: 'color',
  colours: {
    color: [1, 0, 0],
    metallic: [1, 1, 1],
    roughness: [0.1, 0.1, 0.1],
    emission: [1, 0, 0],
  },
  size: 32,
  opacity: 1,
  hardness: 0.7,
}));

export function adjustBrush(changes: Partial<Omit<Brush, 'colour'>>): void {
  useBrush.setState(changes);
}

export function setBrushColour(colour: Rgb): void {
  useBrush.setState(({ colours, channel }) => ({ colours: { ...colours, [channel]: colour } }));
}

export function currentBrush(): Brush {
  const { colours, ...brush } = useBrush.getState();
  return { ...brush, colour: colours[brush.channel] };
}
