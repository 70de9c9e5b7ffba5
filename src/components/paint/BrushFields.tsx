import type { ReactElement } from 'react';
import { ColourPicker } from '@/components/common/ColourPicker';
import { PillRow } from '@/components/common/PillRow';
import { SliderField } from '@/components/common/SliderField';
import { MAP_CHANNELS, type MapChannel } from '@/document/model';
import { CHANNEL_RULES } from '@/gpu/paint/channels';
import { adjustBrush, setBrushColour, useBrush } from '@/stores/brushStore';

const MAP_NAMES: Record<MapChannel, string> = {
  color: 'Colour',
  metallic: 'Metallic',
  roughness: 'Roughness',
  emission: 'Emission',
};
const MAP_OPTIONS = MAP_CHANNELS.map(value => ({ value, label: MAP_NAMES[value] }));

const PERCENT_SLIDERS = [
  { field: 'opacity', label: 'Opacity', min: 1 },
  { field: 'hardness', label: 'Hardness', min: 0 },
] as const;

export function BrushFields(): ReactElement {
  const brush = useBrush();
  const colour = brush.colours[brush.channel];
  return (
    <>
      <PillRow
        wrap
        options={MAP_OPTIONS}
        value={brush.channel}
        onChange={channel => adjustBrush({ channel })}
      />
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
