/** Kept clear around each UV island, so that filtering never blends two of them. */
export const UV_MARGIN = 1 / 64;
