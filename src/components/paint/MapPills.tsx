import type { ReactElement } from 'react';
import { Pill } from '@/components/common/Pill';
import { MAP_CHANNELS, type MapChannel } from '@/document/model';
import { adjustBrush, useBrush } from '@/stores/brushStore';

const MAP_NAMES: Record<MapChannel, string> = {
  color: 'Colour',
  metallic: 'Metallic',
  roughness: 'Roughness',
  emission: 'Emission',
};

/** Chooses the map that takes the paint. */
export function MapPills(): ReactElement {
  const chosen = useBrush(brush => brush.channel);
  return (
    <>
      {MAP_CHANNELS.map(channel => (
        <Pill
          key={channel}
          label={MAP_NAMES[channel]}
          selected={channel === chosen}
          onPress={() => adjustBrush({ channel })}
        />
      ))}
    </>
  );
}
