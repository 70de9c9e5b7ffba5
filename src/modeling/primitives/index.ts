import type { Mesh } from '@/mesh/mesh';
import { cubeMesh } from './cube';
import { planeMesh } from './plane';
import { coneMesh, cylinderMesh, sphereMesh, torusMesh } from './round';

export interface Primitive {
  readonly id: string;
  readonly name: string;
  /** A Lucide icon's name. */
  readonly icon: string;
  /** Centred, one metre across, and with UVs that do not overlap. */
  build(): Mesh;
}

export const PRIMITIVES: readonly Primitive[] = [
  { id: 'cube', name: 'Cube', icon: 'box', build: cubeMesh },
  { id: 'sphere', name: 'Sphere', icon: 'globe', build: sphereMesh },
  { id: 'cylinder', name: 'Cylinder', icon: 'cylinder', build: cylinderMesh },
  { id: 'cone', name: 'Cone', icon: 'cone', build: coneMesh },
  { id: 'torus', name: 'Torus', icon: 'torus', build: torusMesh },
  { id: 'plane', name: 'Plane', icon: 'square', build: planeMesh },
];
