import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { Banner } from '@/components/common/Banner';
import { Label } from '@/components/common/Label';
import { SwitchRow } from '@/components/common/SwitchRow';
import type { AppendOptions } from '@/document/append/append';
import { radius, space, usePalette } from '@/theme';
import { changesOf, contentsOf } from './describePlan';
import type { AppendChoice } from './useAppendFlow';

interface Props {
  choice: AppendChoice;
  onAppend: (options: AppendOptions) => void;
  onBack: () => void;
}

export function AppendSummary({ choice, onAppend, onBack }: Props): ReactElement {
  const palette = usePalette();
  const { plan, notices } = choice;
  const [options, setOptions] = useState(plan.defaults);
  const switchFor = (option: keyof AppendOptions) => ({
    value: options[option],
    onChange: (on: boolean) => setOptions({ ...options, [option]: on }),
  });
  return (
    <>
      <View style={[styles.figures, { backgroundColor: palette.page }]}>
        {contentsOf(plan).map(([label, value]) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
            <Label variant="strong">{value}</Label>
            <Label variant="detail" tone="muted">
              {label}
            </Label>
          </View>
        ))}
      </View>
      {changesOf(plan, options.extendTimeline).map(change => (
        <Label key={change} variant="detail" tone="muted">
          {change}
        </Label>
      ))}
      {notices.length > 0 && <Banner kind="warning" message={notices.join('\n')} />}
      <SwitchRow label="Place beside the scene" {...switchFor('placeBeside')} />
      <SwitchRow label="Hide its sun" disabled={!plan.hasSun} {...switchFor('hideSun')} />
      <SwitchRow label="Extend the timeline to fit" {...switchFor('extendTimeline')} />
      <View style={styles.buttons}>
        <ActionButton label="Back" variant="secondary" onPress={onBack} style={styles.button} />
        <ActionButton label="Append" onPress={() => onAppend(options)} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.sm,
    marginBottom: space.sm,
    borderRadius: radius.md,
  },
  figure: { minWidth: '33%', padding: space.sm },
  buttons: { flexDirection: 'row', gap: space.md, marginTop: space.md },
  button: { flex: 1 },
});
