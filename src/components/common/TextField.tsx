import { type ReactElement, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { DISABLED_OPACITY, fonts, radius, space, TOUCH_TARGET, usePalette } from '@/theme';
import { Label } from './Label';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown above the field in place of the label; null shows nothing. */
  caption?: string | null;
  unit?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  caption = label,
  unit,
  error,
  style,
  onFocus,
  onBlur,
  ...input
}: Props): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const outline = focused ? palette.accent : palette.border;
  return (
    <View style={[styles.field, input.editable === false && styles.disabled, style]}>
      {!!caption && (
        <Label variant="label" tone="muted" numberOfLines={1}>
          {caption}
        </Label>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: palette.page, borderColor: error ? palette.error : outline },
        ]}
      >
        <TextInput
          aria-label={label}
          returnKeyType="done"
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={palette.muted}
          keyboardAppearance={palette.dark ? 'dark' : 'light'}
          {...input}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, !!unit && styles.beforeUnit, { color: palette.text }]}
        />
        {!!unit && (
          <Label variant="detail" tone="muted" style={styles.unit}>
            {unit}
          </Label>
        )}
      </View>
      {!!error && (
        <Label variant="detail" tone="error" role="alert">
          {error}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.md, borderWidth: 1 },
  input: {
    flex: 1,
    width: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: 0,
    fontFamily: fonts.regular,
    fontSize: 15,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  beforeUnit: { paddingRight: 2 },
  unit: { paddingRight: space.sm },
  disabled: { opacity: DISABLED_OPACITY },
});
