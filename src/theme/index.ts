export type { Palette } from './palettes';
export * from './tokens';
export { usePalette } from './usePalette';
