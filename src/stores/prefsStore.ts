import { create } from 'zustand';
import { services } from '@/services/hostServices';
import { DEFAULT_PREFS, type Prefs } from '@/services/projects/projectStore';

export const usePrefs = create<Prefs>(() => DEFAULT_PREFS);

export async function restorePrefs(): Promise<void> {
  usePrefs.setState(await services().projects.loadPrefs());
}

/** Takes effect at once, and rejects if it could not be kept for the next launch. */
export function changePrefs(changes: Partial<Prefs>): Promise<void> {
  usePrefs.setState(changes);
  return services().projects.savePrefs(usePrefs.getState());
}
