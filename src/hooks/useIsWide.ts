import { useWindowDimensions } from 'react-native';

const TABLET_WIDTH = 740;

/** True on a tablet and on a phone held sideways, where panels dock at the side. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= TABLET_WIDTH || width > height;
}
