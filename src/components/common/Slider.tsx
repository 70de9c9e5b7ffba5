import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { DISABLED_OPACITY, radius, TOUCH_TARGET, usePalette } from '@/theme';
import { clamp } from '@/utils/math';

const THUMB = 22;
const SPOKEN_STEP = 0.05;

interface Props {
  label: string;
  /** The value as a screen reader says it. */
  valueText: string;
  /** 0 to 1, as are the callbacks' arguments. */
  fraction: number;
  onSlide: (fraction: number) => void;
  onRelease: (fraction: number) => void;
  disabled?: boolean;
}

/** Takes sideways drags and taps only, so a panel of sliders still scrolls. */
export function Slider({
  label,
  valueText,
  fraction,
  onSlide,
  onRelease,
  disabled,
}: Props): ReactElement {
  const palette = usePalette();
  const [travel, setTravel] = useState(1);
  const latest = useRef(fraction);

  const slideTo = (target: number): void => {
    latest.current = clamp(target, 0, 1);
    onSlide(latest.current);
  };
  const follow = ({ x }: { x: number }): void => slideTo((x - THUMB / 2) / travel);
  const release = (): void => onRelease(latest.current);

  // The callbacks reach React state, so they must not be copied to the UI runtime.
  const drag = usePanGesture({
    disableReanimated: true,
    enabled: !disabled,
    activeOffsetX: [-4, 4],
    onActivate: follow,
    onUpdate: follow,
    onDeactivate: release,
  });
  const tap = useTapGesture({
    disableReanimated: true,
    enabled: !disabled,
    maxDistance: 8,
    onActivate: follow,
    onDeactivate: release,
  });
  const gesture = useCompetingGestures(drag, tap);

  const offset = clamp(fraction, 0, 1) * travel;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={`${label} slider`}
        aria-valuetext={valueText}
        aria-disabled={disabled}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          slideTo(fraction + (nativeEvent.actionName === 'increment' ? 1 : -1) * SPOKEN_STEP);
          release();
        }}
        onLayout={({ nativeEvent }) => setTravel(Math.max(1, nativeEvent.layout.width - THUMB))}
        style={[styles.target, disabled && styles.disabled]}
      >
        <View style={[styles.track, { backgroundColor: palette.control }]}>
          <View
            style={[styles.track, { width: offset + THUMB / 2, backgroundColor: palette.accent }]}
          />
        </View>
        <View style={[styles.thumb, { left: offset, backgroundColor: palette.thumb }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { height: TOUCH_TARGET, justifyContent: 'center' },
  track: { height: 4, borderRadius: radius.pill },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: radius.pill,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.45)',
  },
  disabled: { opacity: DISABLED_OPACITY },
});
