import Import from 'lucide-react-native/icons/import';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { type ReactElement, useCallback, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BusyOverlay } from '@/components/common/BusyOverlay';
import { IconAction } from '@/components/common/IconAction';
import { Pill } from '@/components/common/Pill';
import { AppearanceSheet } from '@/components/library/AppearanceSheet';
import { LibraryShelf } from '@/components/library/LibraryShelf';
import { ProjectMenu } from '@/components/library/ProjectMenu';
import { ReportDialog } from '@/components/library/ReportDialog';
import type { Project } from '@/document/model';
import { useLibrary } from '@/hooks/useLibrary';
import type { ScreenProps } from '@/navigation/routes';
import { space } from '@/theme';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const library = useLibrary(useCallback(() => navigation.navigate('Scene'), [navigation]));
  const [menuProject, setMenuProject] = useState<Project | null>(null);
  const [choosingTheme, setChoosingTheme] = useState(false);
  const { importFile, busy, report } = library;

  useLayoutEffect(() => {
    const headerRight = (): ReactElement => (
      <View style={styles.actions}>
        <Pill icon={Import} label="Import file" disabled={busy !== null} onPress={importFile} />
        <IconAction icon={SunMoon} label="Appearance" onPress={() => setChoosingTheme(true)} />
      </View>
    );
    navigation.setOptions({ headerRight });
  }, [navigation, importFile, busy]);

  return (
    <View style={styles.screen}>
      <LibraryShelf library={library} onMore={setMenuProject} />
      {menuProject && (
        <ProjectMenu project={menuProject} library={library} onClose={() => setMenuProject(null)} />
      )}
      {choosingTheme && <AppearanceSheet onClose={() => setChoosingTheme(false)} />}
      {report && <ReportDialog report={report} onClose={library.dismissReport} />}
      {busy && <BusyOverlay {...busy} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
