/** With its closing slash; empty for a file at the top. */
export function folderOf(path: string): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

/** Lists a folder for a file system that knows only its files' whole paths. */
export function namesInFolder(paths: Iterable<string>, folder: string): string[] {
  const prefix = `${folder}/`;
  const inside = Array.from(paths).filter(path => path.startsWith(prefix));
  return Array.from(new Set(inside.map(path => path.slice(prefix.length).split('/')[0])));
}

export function isAtOrBelow(path: string, top: string): boolean {
  return path === top || path.startsWith(`${top}/`);
}
