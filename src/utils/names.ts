/** Cuts to a number of characters without splitting one. */
export function truncate(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** The name itself if it is free, else with " (2)", " (3)" and so on. */
export function unusedName(wanted: string, taken: Iterable<string>, maxLength = Infinity): string {
  const names = new Set(taken);
  let name = truncate(wanted, maxLength);
  for (let copy = 2; names.has(name); copy++) {
    const suffix = ` (${copy})`;
    name = truncate(wanted, maxLength - suffix.length) + suffix;
  }
  return name;
}

export function projectNameOf(fileName: string): string {
  return fileName.replace(/\.[^.]*$/, '').trim() || 'Imported';
}
