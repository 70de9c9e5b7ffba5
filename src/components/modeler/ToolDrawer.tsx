import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionRow } from '@/components/common/ActionRow';
import { declaredIcon } from '@/components/common/declaredIcon';
import { FoldingPanel } from '@/components/common/FoldingPanel';
import { IconAction } from '@/components/common/IconAction';
import { Label } from '@/components/common/Label';
import { useIsWide } from '@/hooks/useIsWide';
import { TOOLS } from '@/modeling/tools';
import type { Tool } from '@/modeling/tools/tool';
import { space } from '@/theme';

const GROUPS = Array.from(new Set(TOOLS.map(tool => tool.category)), category => ({
  category,
  tools: TOOLS.filter(tool => tool.category === category),
}));

/** Described rows where there is room beside the model, and bare tiles under it. */
export function ToolDrawer({ onChoose }: { onChoose: (tool: Tool) => void }): ReactElement {
  const wide = useIsWide();
  const propsOf = (tool: Tool) => ({
    icon: declaredIcon(tool.icon),
    label: tool.name,
    onPress: () => onChoose(tool),
  });
  return (
    <FoldingPanel title="Tools">
      {wide ? (
        GROUPS.map(({ category, tools }) => (
          <View key={category} style={styles.group}>
            <Label variant="label" tone="muted" role="heading">
              {category}
            </Label>
            {tools.map(tool => (
              <ActionRow key={tool.id} {...propsOf(tool)} description={tool.description} />
            ))}
          </View>
        ))
      ) : (
        <View style={styles.tiles}>
          {GROUPS.flatMap(group => group.tools).map(tool => (
            <IconAction key={tool.id} {...propsOf(tool)} caption style={styles.tile} />
          ))}
        </View>
      )}
    </FoldingPanel>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { width: '25%' },
});
