import type { ReactElement } from 'react';
import { ColourPicker } from '@/components/common/ColourPicker';
import { SliderField } from '@/components/common/SliderField';
import { CHANNEL_RULES } from '@/gpu/paint/channels';
import { adjustBrush, setBrushColour, useBrush } from '@/stores/brushStore';

const PERCENT_SLIDERS = [
  { field: 'opacity', label: 'Opacity', min: 1 },
  { field: 'hardness', label: 'Hardness', min: 0 },
] as const;

export function BrushFields(): ReactElement {
  const brush = useBrush();
  const colour = brush.colours[brush.channel];
  return (
    <>
      {CHANNEL_RULES[brush.channel].component === null ? (
        <ColourPicker label="Paint colour" value={colour} onChange={setBrushColour} />
      ) : (
        <SliderField
          label="Value"
          min={0}
          max={1}
          value={colour[0]}
          onChange={value => setBrushColour([value, value, value])}
        />
      )}
      <SliderField
        label="Size"
        integer
        unit="pt"
        min={2}
        max={200}
        value={brush.size}
        onChange={size => adjustBrush({ size })}
      />
      {PERCENT_SLIDERS.map(({ field, ...slider }) => (
        <SliderField
          key={field}
          {...slider}
          integer
          unit="%"
          max={100}
          value={Math.round(brush[field] * 100)}
          onChange={percent => adjustBrush({ [field]: percent / 100 })}
        />
      ))}
    </>
  );
}
