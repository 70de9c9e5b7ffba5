import type { ReactElement } from 'react';
import { NumberField } from '@/components/common/NumberField';
import { PillRow } from '@/components/common/PillRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { RANGES } from '@/document/limits';
import { useIsWide } from '@/hooks/useIsWide';
import { RENDER_SIZES, rendering, useRender } from '@/stores/renderStore';

const SIZE_OPTIONS = RENDER_SIZES.map(({ width, height }, value) => ({
  value,
  label: `${width} × ${height}`,
}));

export function RenderOptions(): ReactElement {
  const wide = useIsWide();
  const settings = useRender(render => render.settings);
  const running = useRender(render => render.state === 'running');
  return (
    <>
      <PillRow
        label="Size"
        wrap={wide}
        options={SIZE_OPTIONS}
        value={RENDER_SIZES.indexOf(settings.size)}
        disabled={running}
        onChange={index => rendering.configure({ size: RENDER_SIZES[index] })}
      />
      <NumberField
        label="Samples"
        integer
        {...RANGES.samples}
        value={settings.samplesTarget}
        disabled={running}
        onCommit={samplesTarget => rendering.configure({ samplesTarget })}
      />
      <SwitchRow
        label="Transparent background"
        value={settings.transparent}
        disabled={running}
        onChange={transparent => rendering.configure({ transparent })}
      />
      <SwitchRow
        label="HDR file"
        description="Save also writes a 32-bit OpenEXR"
        value={settings.hdr}
        onChange={hdr => rendering.configure({ hdr })}
      />
    </>
  );
}
