import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { type Palette, typography, usePalette } from '@/theme';

export type Tone = Exclude<keyof Palette, 'dark'>;

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
}

export function Label({ variant = 'body', tone = 'text', style, ...text }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      {...text}
      style={[typography[variant], { color: palette[tone] }, style]}
    />
  );
}
