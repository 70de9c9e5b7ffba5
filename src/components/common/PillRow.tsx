import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Label } from './Label';
import { Pill } from './Pill';

export interface PillOption<Value> {
  readonly value: Value;
  readonly label: string;
  readonly icon?: LucideIcon;
}

interface Props<Value> {
  options: readonly PillOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  label?: string;
  /** Flows onto more lines where it would otherwise scroll sideways. */
  wrap?: boolean;
  disabled?: boolean;
}

/** One choice among a few. */
export function PillRow<Value extends string | number>({
  options,
  value,
  onChange,
  label,
  wrap,
  disabled,
}: Props<Value>): ReactElement {
  const pills = options.map(option => (
    <Pill
      key={option.value}
      label={option.label}
      icon={option.icon}
      selected={option.value === value}
      disabled={disabled}
      onPress={() => onChange(option.value)}
    />
  ));
  return (
    <View>
      {!!label && (
        <Label variant="label" tone="muted">
          {label}
        </Label>
      )}
      {wrap ? (
        <View style={[styles.row, styles.wrapped]}>{pills}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.row}
        >
          {pills}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: space.sm },
  wrapped: { flexWrap: 'wrap' },
});
