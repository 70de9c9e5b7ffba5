/** The part of USD's data model that a project file uses. */

export class AssetPath {
  constructor(readonly path: string) {}
}

export class PrimPath {
  constructor(readonly path: string) {}
}

/** Arrays of `int` and of 32-bit floats are flat typed arrays; tuples and other arrays are lists. */
export type UsdValue =
  | null
  | boolean
  | number
  | string
  | AssetPath
  | PrimPath
  | Float32Array
  | Int32Array
  | UsdValue[]
  | UsdFields;

export type UsdFields = Map<string, UsdValue>;

export interface Prim {
  readonly path: string;
  readonly type: string;
  readonly metadata: UsdFields;
  readonly properties: UsdFields;
  readonly children: Prim[];
}
