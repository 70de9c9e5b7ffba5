/** Every colour in `text` to `info` reads at 4.5:1 or better on both the page and a card. */
export interface Palette {
  readonly dark: boolean;
  readonly page: string;
  readonly card: string;
  readonly control: string;
  readonly border: string;
  readonly pressed: string;
  readonly text: string;
  readonly muted: string;
  readonly accentText: string;
  readonly error: string;
  readonly warning: string;
  readonly info: string;
  readonly accent: string;
  readonly accentTint: string;
  readonly onAccent: string;
  readonly danger: string;
  readonly onDanger: string;
  /** The knob of a slider or switch. */
  readonly thumb: string;
  /** Dims the screen behind a sheet or dialog. */
  readonly scrim: string;
  /** Backs controls that float over the viewport. */
  readonly overlay: string;
}

const shared = {
  accent: '#00ae42',
  onAccent: '#04130a',
  danger: '#dc2626',
  onDanger: '#ffffff',
  thumb: '#ffffff',
};

export const DARK_PALETTE: Palette = {
  ...shared,
  dark: true,
  page: '#1a1a1a',
  card: '#2d2d2d',
  control: '#3d3d3d',
  border: '#3d3d3d',
  pressed: '#4a4a4a',
  text: '#ffffff',
  muted: '#adadad',
  accentText: '#1fd665',
  error: '#f98080',
  warning: '#f5ae2b',
  info: '#7db4fb',
  accentTint: '#00ae422e',
  scrim: '#00000099',
  overlay: '#2d2d2de6',
};

export const LIGHT_PALETTE: Palette = {
  ...shared,
  dark: false,
  page: '#ffffff',
  card: '#f4f4f5',
  control: '#d4d4d8',
  border: '#d4d4d8',
  pressed: '#e4e4e7',
  text: '#09090b',
  muted: '#52525b',
  accentText: '#00702b',
  error: '#b91c1c',
  warning: '#92400e',
  info: '#1d4ed8',
  accentTint: '#00ae421f',
  scrim: '#00000066',
  overlay: '#f4f4f5e6',
};
