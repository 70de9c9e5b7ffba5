import { useState, type ReactElement } from 'react';
import { ColourPicker } from '@/components/common/ColourPicker';
import { SliderField } from '@/components/common/SliderField';
import { RANGES } from '@/document/limits';
import type { Light, LightNode } from '@/document/model';
import type { Rgb } from '@/types/geometry';
import { liveEdit } from './sceneActions';

const MAX_INTENSITY = 1e9;
const SIDE = { min: 0.0001, max: 1000, unit: 'm' };
const SLIDER_HEADROOM = 4;

export function LightFields({ node }: { node: LightNode }): ReactElement {
  const { light } = node;
  const [width, height] = light.size;
  // Useful values follow the scene's scale, so the sliders span a few times what the light had.
  const [first] = useState(light);
  const brightest = SLIDER_HEADROOM * (first.intensity || 1);
  const side = { ...SIDE, sliderMax: SLIDER_HEADROOM * Math.max(...first.size, SIDE.min) };
  const edit = <Value,>(change: (value: Value) => Partial<Light>) =>
    liveEdit((value: Value) => ({ ...node, light: { ...light, ...change(value) } }));
  return (
    <>
      <SliderField
        label="Intensity"
        value={light.intensity}
        min={0}
        max={MAX_INTENSITY}
        sliderMax={brightest}
        {...edit<number>(intensity => ({ intensity }))}
      />
      {light.type === 'spot' && (
        <>
          <SliderField
            label="Cone angle"
            unit="°"
            value={light.spotAngle}
            {...RANGES.spotAngle}
            {...edit<number>(spotAngle => ({ spotAngle }))}
          />
          <SliderField
            label="Edge softness"
            value={light.spotBlend}
            min={0}
            max={1}
            {...edit<number>(spotBlend => ({ spotBlend }))}
          />
        </>
      )}
      {light.type === 'area' && (
        <>
          <SliderField
            label="Width"
            value={width}
            {...side}
            {...edit<number>(to => ({ size: [to, height] }))}
          />
          <SliderField
            label="Height"
            value={height}
            {...side}
            {...edit<number>(to => ({ size: [width, to] }))}
          />
        </>
      )}
      <ColourPicker label="Light colour" value={light.color} {...edit<Rgb>(color => ({ color }))} />
    </>
  );
}
