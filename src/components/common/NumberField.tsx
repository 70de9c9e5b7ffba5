import { type ReactElement, useState } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';
import { formatNumber, type NumberRules, readNumber } from '@/utils/numberText';
import { TextField } from './TextField';

interface Props extends NumberRules {
  label: string;
  /** Shown above the field in place of the label; null shows nothing. */
  caption?: string | null;
  value: number;
  /** Called on submit or blur, and only with a valid number that was typed. */
  onCommit: (value: number) => void;
  unit?: string;
  decimals?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

// The decimal pad of iOS has neither a minus nor a return key.
const KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function NumberField({
  value,
  onCommit,
  min,
  max,
  integer,
  decimals,
  disabled,
  ...field
}: Props): ReactElement {
  const [draft, setDraft] = useState<{ text: string; over: number; error?: string } | null>(null);
  // A change from elsewhere, such as Undo or a slider, replaces what was being typed.
  if (draft && !Object.is(draft.over, value)) setDraft(null);

  const commit = (): void => {
    if (!draft) return;
    const result = readNumber(draft.text, { min, max, integer });
    if ('error' in result) {
      setDraft({ ...draft, error: result.error });
    } else {
      setDraft(null);
      if (result.value !== value) onCommit(result.value);
    }
  };

  return (
    <TextField
      {...field}
      value={draft?.text ?? formatNumber(value, decimals)}
      error={draft?.error}
      editable={!disabled}
      keyboardType={KEYBOARD}
      autoCorrect={false}
      selectTextOnFocus
      onChangeText={text => setDraft({ text, over: value })}
      // Submitting blurs the field too.
      onBlur={commit}
    />
  );
}
