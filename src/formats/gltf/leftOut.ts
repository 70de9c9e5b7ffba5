/** What a file holds that the project will not, each kind named once. */
export type LeftOut = Set<string>;

export function noticesFor(leftOut: LeftOut): string[] {
  return Array.from(leftOut, thing => `Left out: ${thing}.`);
}
