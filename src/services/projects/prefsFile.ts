import * as v from 'valibot';
import type { FileSystem } from '@/services/files/fileSystem';
import { recoverFile, replaceFile } from '@/services/files/safeWrites';
import { jsonChunks, readJson } from './jsonFiles';
import { DEFAULT_PREFS, type Prefs } from './projectStore';

export const PREFS_FILE = 'prefs.json';

// A setting that is missing or wrong falls back alone, and the others are kept.
const prefsSchema = v.object({
  quickMenu: v.fallback(v.pipe(v.array(v.string()), v.maxLength(12)), [...DEFAULT_PREFS.quickMenu]),
  snapSize: v.fallback(v.pipe(v.number(), v.gtValue(0)), DEFAULT_PREFS.snapSize),
  units: v.fallback(v.picklist(['m', 'cm', 'mm']), DEFAULT_PREFS.units),
  theme: v.fallback(v.picklist(['dark', 'light', 'system']), DEFAULT_PREFS.theme),
});

export async function readPrefs(files: FileSystem): Promise<Prefs> {
  await recoverFile(files, PREFS_FILE);
  return (await readJson(files, PREFS_FILE, prefsSchema)) ?? DEFAULT_PREFS;
}

export function writePrefs(files: FileSystem, prefs: Prefs): Promise<void> {
  return replaceFile(files, PREFS_FILE, jsonChunks(prefs));
}
