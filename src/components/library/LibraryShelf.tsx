import Box from 'lucide-react-native/icons/box';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '@/components/common/ActionButton';
import { EmptyState } from '@/components/common/EmptyState';
import { PillRow } from '@/components/common/PillRow';
import type { Project } from '@/document/model';
import type { Library } from '@/hooks/useLibrary';
import { radius, space, usePalette } from '@/theme';
import { ProjectGrid } from './ProjectGrid';
import { STATUS_FILTERS, STATUS_LOOKS, type StatusFilter } from './statuses';

interface Props {
  library: Library;
  onMore: (project: Project) => void;
}

/** The projects under their filters, or the reason that there are none. */
export function LibraryShelf({ library, onMore }: Props): ReactElement {
  const palette = usePalette();
  const { left, right, bottom } = useSafeAreaInsets();
  const [filter, setFilter] = useState<StatusFilter>('all');
  const { entries, listError } = library;

  if (listError !== null) {
    return (
      <EmptyState failed icon={CircleAlert} title="The Library did not load" message={listError}>
        <ActionButton label="Try again" onPress={library.refresh} />
      </EmptyState>
    );
  }
  if (!entries) return <ActivityIndicator color={palette.accent} style={styles.fill} />;

  const create = (): void => {
    // Or the new project would be hidden on coming back.
    setFilter('all');
    library.create();
  };
  if (entries.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.grow}>
        <EmptyState
          icon={Box}
          title="No projects yet"
          message="Start from a cube, or import a GLB model to paint and render."
        >
          <ActionButton icon={Plus} label="New project" onPress={create} />
        </EmptyState>
      </ScrollView>
    );
  }

  const shown = entries.filter(({ project }) => filter === 'all' || project.status === filter);
  return (
    <View style={[styles.fill, { marginLeft: left, marginRight: right }]}>
      <View style={styles.filters}>
        <PillRow options={STATUS_FILTERS} value={filter} onChange={setFilter} />
      </View>
      {filter !== 'all' && shown.length === 0 ? (
        <EmptyState
          icon={STATUS_LOOKS[filter].icon}
          title={`Nothing is marked ${STATUS_LOOKS[filter].label}`}
          message="Choose Set status in a project's menu."
        />
      ) : (
        <ProjectGrid entries={shown} onOpen={({ id }) => library.open(id)} onMore={onMore} />
      )}
      <ActionButton
        icon={Plus}
        label="New project"
        onPress={create}
        style={[styles.floating, { bottom: bottom + space.xl }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  filters: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  floating: {
    position: 'absolute',
    right: space.lg,
    paddingHorizontal: space.xl,
    borderRadius: radius.pill,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.35)',
  },
});
