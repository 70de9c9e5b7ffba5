import type { ReactElement } from 'react';
import { PillRow } from '@/components/common/PillRow';
import { SliderField } from '@/components/common/SliderField';
import { SwitchRow } from '@/components/common/SwitchRow';
import type { NumberParameter, Parameter } from '@/modeling/tools/tool';

const UNITS: Partial<Record<NumberParameter['kind'], string>> = { length: 'm', angle: '°' };

interface Props {
  parameter: Parameter;
  value: Parameter['initial'];
  /** How far a length's slider goes; typing reaches the whole declared range. */
  reach: number;
  onChange: (value: Parameter['initial']) => void;
}

export function ParameterField({ parameter, value, reach, onChange }: Props): ReactElement {
  const field = { label: parameter.label, onChange };
  if (parameter.kind === 'toggle') return <SwitchRow {...field} value={value === true} />;
  if (parameter.kind === 'choice') {
    return <PillRow {...field} options={parameter.options} value={String(value)} />;
  }
  const { kind, min, max } = parameter;
  const sliding = kind === 'length' && {
    sliderMin: Math.max(min, -reach),
    sliderMax: Math.min(max, reach),
  };
  return (
    <SliderField
      {...field}
      {...sliding}
      value={Number(value)}
      min={min}
      max={max}
      integer={kind === 'count'}
      unit={UNITS[kind]}
    />
  );
}
