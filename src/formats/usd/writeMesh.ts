import type { MeshNode } from '@/document/model';
import type { Mesh } from '@/mesh/mesh';
import type { Id } from '@/utils/ids';
import { asPart, type Task } from '@/utils/task';
import { polygonsInSlot, printMeshArrays, usedSlots, type ArrayTexts } from './meshText';
import type { Printer } from './printer';
import { printStudioData } from './studioData';

const BINDING_API = 'prepend apiSchemas = ["MaterialBindingAPI"]';

export const MESH_PRIM = 'Mesh';

export interface MeshWriting {
  readonly printer: Printer;
  readonly texts: ArrayTexts;
  readonly materialPaths: ReadonlyMap<Id, string>;
  readonly plainMaterialPath: string;
  /** Where each mesh was first written. Later nodes refer to it there. */
  readonly meshPaths: Map<Mesh, string>;
}

function* writeMorphs({ printer, texts }: MeshWriting, mesh: Mesh): Task<void> {
  for (const [index, { name, deltas }] of mesh.morphTargets.entries()) {
    printer.open(`def BlendShape "Morph_${index}"`);
    printStudioData(printer, { name });
    const text = yield* texts.print(deltas, 'offsets', 3, () => deltas);
    printer.array('uniform vector3f[] offsets', text);
    printer.close();
  }
}

function* writeBindings(writing: MeshWriting, node: MeshNode, isFirst: boolean): Task<void> {
  const { printer, texts, materialPaths, plainMaterialPath } = writing;
  // A slot with no material is bound too, or a shared mesh would inherit its first node's.
  const bind = (slot: number) => {
    const path = materialPaths.get(node.materialIds[slot] ?? '') ?? plainMaterialPath;
    printer.lines(`rel material:binding = <${path}>`);
  };
  const slots = node.mesh.polygonSlots;
  if (usedSlots(slots).every(slot => slot === 0)) {
    bind(0);
    return;
  }
  printer.lines('uniform token subsetFamily:materialBind:familyType = "partition"');
  for (const slot of usedSlots(slots)) {
    printer.open(`def GeomSubset "Slot_${slot}"`, [BINDING_API]);
    if (isFirst) {
      printer.lines(
        'uniform token elementType = "face"',
        'uniform token familyName = "materialBind"',
      );
      printStudioData(printer, { slot });
      const text = yield* texts.print(slots, `slot ${slot}`, 1, () => polygonsInSlot(slots, slot));
      printer.array('int[] indices', text);
    }
    bind(slot);
    printer.close();
  }
}

export function* writeMesh(writing: MeshWriting, node: MeshNode, nodePath: string): Task<void> {
  const { printer, texts, meshPaths } = writing;
  const shared = meshPaths.get(node.mesh);
  const reference = shared ? [`prepend references = <${shared}>`] : [];
  printer.open(`def Mesh "${MESH_PRIM}"`, [BINDING_API, ...reference]);
  printer.lines(`uniform token purpose = "${node.reference ? 'guide' : 'default'}"`);
  if (!shared) {
    meshPaths.set(node.mesh, `${nodePath}/${MESH_PRIM}`);
    printer.lines('uniform token subdivisionScheme = "none"');
    for (const array of yield* asPart(printMeshArrays(node.mesh, texts), 0, 0.9)) {
      printer.array(array.declaration, array.text, array.interpolation);
    }
  }
  yield* asPart(writeBindings(writing, node, !shared), 0.9, 0.9);
  if (!shared) yield* asPart(writeMorphs(writing, node.mesh), 0.9, 0.9);
  printer.close();
}
