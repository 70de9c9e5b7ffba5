import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactElement, useState } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { ActionRow } from '@/components/common/ActionRow';
import { Label } from '@/components/common/Label';
import { PillRow } from '@/components/common/PillRow';
import { TextField } from '@/components/common/TextField';
import { STATUS_FILTERS, STATUS_LOOKS, type StatusFilter } from '@/components/library/statuses';
import type { LibraryEntry } from '@/services/projects/projectStore';
import { useDoc } from '@/stores/editorStore';
import { radius, space, usePalette } from '@/theme';
import type { Id } from '@/utils/ids';

interface Props {
  entries: readonly LibraryEntry[];
  onChoose: (id: Id) => void;
  onPickFile: () => void;
}

export function SourceList({ entries, onChoose, onPickFile }: Props): ReactElement {
  const palette = usePalette();
  const openId = useDoc().project.id;
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<StatusFilter>('all');
  const wanted = search.trim().toLowerCase();
  const shown = entries.filter(
    ({ project }) =>
      (filter === 'all' || project.status === filter) &&
      project.name.toLowerCase().includes(wanted),
  );
  return (
    <>
      <TextField label="Search" value={search} onChangeText={setSearch} autoCorrect={false} />
      <PillRow options={STATUS_FILTERS} value={filter} onChange={setFilter} />
      <ActionRow
        icon={FolderOpen}
        label="Choose a file"
        description="A GLB model or a project’s .usda"
        onPress={onPickFile}
      />
      {shown.map(({ project, thumbnailUri }) => (
        <Pressable
          key={project.id}
          role="button"
          aria-label={`Choose ${project.name}`}
          onPress={() => onChoose(project.id)}
          style={({ pressed }) => [styles.row, pressed && { backgroundColor: palette.pressed }]}
        >
          <View style={[styles.thumbnail, { backgroundColor: palette.control }]}>
            {!!thumbnailUri && (
              <Image source={{ uri: thumbnailUri }} style={StyleSheet.absoluteFill} />
            )}
          </View>
          <View style={styles.words}>
            <Label variant="strong" numberOfLines={2}>
              {project.name}
            </Label>
            <Label variant="detail" tone="muted">
              {project.id === openId ? 'This project' : STATUS_LOOKS[project.status].label}
            </Label>
          </View>
        </Pressable>
      ))}
      {shown.length === 0 && entries.length > 0 && (
        <Label tone="muted">No project matches. Change the search or the filter.</Label>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.xs,
    borderRadius: radius.md,
  },
  thumbnail: { width: 96, height: 60, borderRadius: radius.sm, overflow: 'hidden' },
  words: { flex: 1 },
});
