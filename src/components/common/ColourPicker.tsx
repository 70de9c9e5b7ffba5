import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET, usePalette } from '@/theme';
import type { Rgb } from '@/types/geometry';
import { hexFromRgb, type Hsv, hsvFromRgb, rgbFromHex, rgbFromHsv } from '@/utils/colour';
import { IconAction } from './IconAction';
import { Label } from './Label';
import { SliderField } from './SliderField';

const SWATCHES = {
  Red: '#ff0000',
  Orange: '#ff8a00',
  Yellow: '#ffd60a',
  Green: '#00ae42',
  Blue: '#1f6bff',
  White: '#ffffff',
  Black: '#000000',
  Grey: '#8a8a8a',
  Brown: '#7a4a26',
  Violet: '#8b3dff',
  Pink: '#ff5fa8',
  Teal: '#00c2b8',
};

const MIXERS = [
  { label: 'Hue', max: 360, unit: '°' },
  { label: 'Saturation', max: 100, unit: '%' },
  { label: 'Brightness', max: 100, unit: '%' },
];

interface Props {
  label: string;
  value: Rgb;
  onChange: (value: Rgb) => void;
  onCommit?: (value: Rgb) => void;
}

export function ColourPicker({ label, value, onChange, onCommit }: Props): ReactElement {
  const palette = usePalette();
  const [mixing, setMixing] = useState(false);
  // Grey has no hue and black no saturation, so the sliders remember their own.
  const [mixed, setMixed] = useState<Hsv>([0, 0, 0]);
  const hex = hexFromRgb(value);
  const hsv = hexFromRgb(rgbFromHsv(mixed)) === hex ? mixed : hsvFromRgb(value);

  const mix = (part: number, amount: number): Rgb => {
    const next = hsv.map((old, index) => (index === part ? amount : old)) as Hsv;
    setMixed(next);
    return rgbFromHsv(next);
  };

  return (
    <View role="group" aria-label={label}>
      <View style={styles.row}>
        <View style={[styles.current, { backgroundColor: hex, borderColor: palette.muted }]} />
        <Label variant="label" tone="muted">
          {label}
        </Label>
      </View>
      <View style={styles.row}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          {Object.entries(SWATCHES).map(([name, swatch]) => (
            <Pressable
              key={name}
              role="button"
              aria-label={name}
              aria-selected={swatch === hex}
              onPress={() => {
                onChange(rgbFromHex(swatch));
                onCommit?.(rgbFromHex(swatch));
              }}
              style={({ pressed }) => [
                styles.target,
                (pressed || swatch === hex) && { borderColor: palette.text },
              ]}
            >
              <View
                style={[styles.swatch, { backgroundColor: swatch, borderColor: palette.border }]}
              />
            </Pressable>
          ))}
        </ScrollView>
        <IconAction
          icon={SlidersHorizontal}
          label="Mix a colour"
          active={mixing}
          onPress={() => setMixing(!mixing)}
        />
      </View>
      {mixing &&
        MIXERS.map((mixer, part) => (
          <SliderField
            key={mixer.label}
            {...mixer}
            integer
            min={0}
            value={Math.round(hsv[part] * mixer.max)}
            onChange={amount => onChange(mix(part, amount / mixer.max))}
            onCommit={amount => onCommit?.(mix(part, amount / mixer.max))}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: space.xs },
  current: { width: 24, height: 14, borderRadius: radius.xs, borderWidth: 1 },
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: { flex: 1, borderRadius: radius.pill, borderWidth: 1 },
});
