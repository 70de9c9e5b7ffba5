import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { clamp } from '@/utils/math';
import { formatNumber } from '@/utils/numberText';
import { Label } from './Label';
import { NumberField } from './NumberField';
import { Slider } from './Slider';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  /** The slider's own ends, where typing should reach further than sliding. */
  sliderMin?: number;
  sliderMax?: number;
  /** What sliding snaps to: by default a power of ten, a hundredth of the range or finer. */
  step?: number;
  integer?: boolean;
  unit?: string;
  disabled?: boolean;
  /** Live, during a drag. A typed number goes here first too. */
  onChange: (value: number) => void;
  /** Once, when the drag ends or a number is typed. */
  onCommit?: (value: number) => void;
}

export function SliderField({
  sliderMin,
  sliderMax,
  step,
  onChange,
  onCommit,
  ...field
}: Props): ReactElement {
  const { label, value, min, max, integer, unit = '', disabled } = field;
  const start = sliderMin ?? min;
  const span = (sliderMax ?? max) - start;
  const snap = step ?? (integer ? 1 : 10 ** Math.floor(Math.log10(span / 100)));
  const valueAt = (fraction: number): number => {
    const snapped = Math.round((start + fraction * span) / snap) * snap;
    return clamp(Number(snapped.toPrecision(12)), min, max);
  };

  return (
    <View style={styles.row}>
      <View style={styles.sliding}>
        <Label variant="label" tone="muted" numberOfLines={1} style={styles.label}>
          {label}
        </Label>
        <Slider
          label={label}
          valueText={`${formatNumber(value)} ${unit}`}
          fraction={(value - start) / span}
          disabled={disabled}
          onSlide={fraction => {
            if (valueAt(fraction) !== value) onChange(valueAt(fraction));
          }}
          onRelease={fraction => onCommit?.(valueAt(fraction))}
        />
      </View>
      <NumberField
        {...field}
        caption={null}
        style={styles.number}
        onCommit={typed => {
          onChange(typed);
          onCommit?.(typed);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  sliding: { flex: 1 },
  // Sits in the empty top of the slider's touch target.
  label: { marginBottom: -space.sm },
  number: { width: 88 },
});
