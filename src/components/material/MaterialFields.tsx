import type { ReactElement } from 'react';
import { ColourPicker } from '@/components/common/ColourPicker';
import { SliderField } from '@/components/common/SliderField';
import { RANGES } from '@/document/limits';
import type { Material } from '@/document/model';
import { asVec3 } from '@/utils/math';

const SURFACE_SLIDERS = [
  { field: 'metallic', label: 'Metallic', min: 0, max: 1 },
  { field: 'roughness', label: 'Roughness', min: 0, max: 1 },
  { field: 'transmission', label: 'Transmission', min: 0, max: 1 },
  { field: 'ior', label: 'Index of refraction', ...RANGES.ior },
] as const;

interface Props {
  material: Material;
  onChange: (changes: Partial<Material>) => void;
  onCommit: () => void;
}

export function MaterialFields({ material, onChange, onCommit }: Props): ReactElement {
  const maps: Partial<Record<string, unknown>> = material.maps;
  const labelFor = (field: string, label: string): string =>
    maps[field] ? `${label} × its map` : label;
  return (
    <>
      <ColourPicker
        label={labelFor('color', 'Colour')}
        value={asVec3(material.baseColor)}
        onChange={colour => onChange({ baseColor: [...colour, material.baseColor[3]] })}
        onCommit={onCommit}
      />
      {SURFACE_SLIDERS.map(({ field, ...slider }) => (
        <SliderField
          key={field}
          {...slider}
          label={labelFor(field, slider.label)}
          value={material[field]}
          onChange={value => onChange({ [field]: value })}
          onCommit={onCommit}
        />
      ))}
      <ColourPicker
        label={labelFor('emission', 'Emission')}
        value={material.emission}
        onChange={emission => onChange({ emission })}
        onCommit={onCommit}
      />
      <SliderField
        label="Emission strength"
        min={0}
        max={100_000}
        sliderMax={20}
        value={material.emissionStrength}
        onChange={emissionStrength => onChange({ emissionStrength })}
        onCommit={onCommit}
      />
    </>
  );
}
