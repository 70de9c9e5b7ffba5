import * as v from 'valibot';

export const MAX_NAME_LENGTH = 60;
export const MAX_NESTING = 200;
export const MAX_FILE_BYTES = 256 * 2 ** 20;
export const MAX_IMAGE_SIDE = 8192;

/** The ranges that both the editors and the file readers hold values to. */
export const RANGES = {
  ior: { min: 1, max: 3 },
  cloneCount: { min: 1, max: 1000 },
  subdivisionLevel: { min: 0, max: 5 },
  focalLength: { min: 1, max: 2000 },
  spotAngle: { min: 1, max: 180 },
  samples: { min: 1, max: 4096 },
} as const;

export const nameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Enter a name.'),
  v.check(
    name => Array.from(name).length <= MAX_NAME_LENGTH,
    `Use at most ${MAX_NAME_LENGTH} characters.`,
  ),
);
