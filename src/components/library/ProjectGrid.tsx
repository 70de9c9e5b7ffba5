import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Project } from '@/document/model';
import type { LibraryEntry } from '@/services/projects/projectStore';
import { space } from '@/theme';
import { ProjectTile } from './ProjectTile';

const WIDEST_TILE = 290;
const GUTTER = space.md;
const FLOATING_BUTTON_CLEARANCE = 96;

interface Props {
  entries: readonly LibraryEntry[];
  onOpen: (project: Project) => void;
  onMore: (project: Project) => void;
}

export function ProjectGrid({ entries, onOpen, onMore }: Props): ReactElement {
  const { left, right, bottom } = useSafeAreaInsets();
  const room = useWindowDimensions().width - left - right - 2 * space.lg + GUTTER;
  const columns = Math.max(2, Math.ceil(room / (WIDEST_TILE + GUTTER)));
  return (
    <FlatList
      // A FlatList cannot change its number of columns.
      key={columns}
      numColumns={columns}
      data={entries}
      keyExtractor={entry => entry.project.id}
      columnWrapperStyle={styles.row}
      contentContainerStyle={[styles.grid, { paddingBottom: bottom + FLOATING_BUTTON_CLEARANCE }]}
      renderItem={({ item }) => (
        <ProjectTile
          entry={item}
          width={room / columns - GUTTER}
          onOpen={() => onOpen(item.project)}
          onMore={() => onMore(item.project)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.lg, gap: GUTTER },
  row: { gap: GUTTER },
});
