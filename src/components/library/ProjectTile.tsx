import Box from 'lucide-react-native/icons/box';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { IconAction } from '@/components/common/IconAction';
import { Label } from '@/components/common/Label';
import { useHold } from '@/hooks/useHold';
import type { LibraryEntry } from '@/services/projects/projectStore';
import { radius, space, usePalette } from '@/theme';
import { STATUS_LOOKS } from './statuses';

interface Props {
  entry: LibraryEntry;
  width: number;
  onOpen: () => void;
  onMore: () => void;
}

function describeDate(iso: string): string {
  const date = new Date(iso);
  return date.toDateString() === new Date().toDateString()
    ? `Today, ${date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })}`
    : date.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year: 'numeric' });
}

export function ProjectTile({ entry, width, onOpen, onMore }: Props): ReactElement {
  const palette = usePalette();
  const hold = useHold(onMore);
  const { project, thumbnailUri } = entry;
  const { label, tone } = STATUS_LOOKS[project.status];
  const tag = { backgroundColor: `${palette[tone]}21`, borderColor: `${palette[tone]}54` };
  return (
    <View testID="project" style={{ width }}>
      <Pressable
        role="button"
        aria-label={`Open ${project.name}`}
        accessibilityHint={`${label}. ${describeDate(project.modifiedAt)}`}
        onPress={onOpen}
        {...hold}
        style={({ pressed }) => [
          styles.card,
          {
            backgroundColor: pressed ? palette.pressed : palette.card,
            borderColor: palette.border,
          },
        ]}
      >
        <View testID="thumbnail" style={[styles.picture, { backgroundColor: palette.control }]}>
          {thumbnailUri ? (
            <Image source={{ uri: thumbnailUri }} style={StyleSheet.absoluteFill} />
          ) : (
            <Box size={28} color={palette.muted} />
          )}
        </View>
        <View style={styles.words}>
          <Label variant="strong" numberOfLines={2}>
            {project.name}
          </Label>
          <Label variant="detail" tone="muted" style={styles.date}>
            {describeDate(project.modifiedAt)}
          </Label>
          <View style={[styles.tag, tag]}>
            <Label variant="caption" tone={tone} numberOfLines={1} style={styles.tagText}>
              {label}
            </Label>
          </View>
        </View>
      </Pressable>
      <IconAction
        icon={Ellipsis}
        label={`Actions for ${project.name}`}
        onPress={onMore}
        style={styles.more}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radius.lg, borderWidth: 1, overflow: 'hidden' },
  picture: { aspectRatio: 16 / 10, alignItems: 'center', justifyContent: 'center' },
  words: { flexGrow: 1, padding: space.md, gap: 2 },
  date: { flexGrow: 1, marginBottom: space.sm },
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '78%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  tagText: { textTransform: 'uppercase' },
  more: { position: 'absolute', right: 3, bottom: 3 },
});
