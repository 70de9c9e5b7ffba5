import { meshNode, ownMaterial, putMaterial, putNodes } from '@/document/edit';
import { MAX_NAME_LENGTH } from '@/document/limits';
import {
  MAP_CHANNELS,
  type MapChannel,
  type Material,
  type MeshNode,
  type StudioDocument,
} from '@/document/model';
import { isLocked } from '@/document/tree';
import type { MapTextures } from '@/gpu/textures/mapTextures';
import { makePaintable, slotsOf } from '@/modeling/uv/unwrap';
import type { Rgb } from '@/types/geometry';
import type { TiledImage } from '@/types/image';
import { Refusal } from '@/utils/errors';
import { newId, type Id } from '@/utils/ids';
import { unusedName } from '@/utils/names';
import { runInSlices, type TaskControl } from '@/utils/task';
import { bakeMap, plainMap, SAME_UVS, transferBetween, type UvTransfer } from './bake';
import { CHANNEL_RULES } from './channels';

const ONE: Rgb = [1, 1, 1];

export interface PaintGpu {
  readonly device: GPUDevice;
  readonly textures: MapTextures;
}

/** A slot that is ready for paint: the material is its alone, and shows the map unchanged. */
export interface PreparedSlot {
  readonly slot: number;
  readonly material: Material;
  readonly map: TiledImage;
}

/** Makes a node ready for paint on one channel, without changing how anything looks. */
export async function prepareNode(
  gpu: PaintGpu,
  original: StudioDocument,
  nodeId: Id,
  channel: MapChannel,
  control: TaskControl,
): Promise<{ doc: StudioDocument; slots: PreparedSlot[] }> {
  const node = meshNode(original, nodeId);
  if (!node) throw new Refusal('Only a mesh can be painted.');
  if (isLocked(original, nodeId)) throw new Refusal('Unlock this object to paint it.');

  const { mesh, unwrappedSlots } = await runInSlices(makePaintable(node.mesh), control);
  let doc = mesh === node.mesh ? original : putNodes(original, { ...node, mesh });
  const slots: PreparedSlot[] = [];
  for (const slot of slotsOf(mesh)) {
    const owned = materialForSlotAlone(doc, nodeId, slot);
    const transfer = unwrappedSlots.includes(slot)
      ? transferBetween(node.mesh, mesh, slot)
      : SAME_UVS;
    const map = await paintableMap(gpu, owned.material, channel, transfer);
    const maps = { ...owned.material.maps, [channel]: map };
    for (const other of MAP_CHANNELS) {
      const image = maps[other];
      if (!image || other === channel || transfer === SAME_UVS) continue;
      maps[other] = await bakeMap(gpu.device, await gpu.textures.load(image), other, ONE, transfer);
    }
    const neutral = CHANNEL_RULES[channel].neutral(owned.material);
    const material: Material = { ...owned.material, ...neutral, maps, projection: 'uv' };
    doc = putMaterial(owned.doc, material);
    slots.push({ slot, material, map });
  }
  return { doc, slots };
}

async function paintableMap(
  { device, textures }: PaintGpu,
  material: Material,
  channel: MapChannel,
  transfer: UvTransfer,
): Promise<TiledImage> {
  const image = material.maps[channel];
  const value = CHANNEL_RULES[channel].value(material);
  if (!image) return plainMap(channel, value);
  const unchanged = transfer === SAME_UVS && value.every(part => part === 1);
  if (unchanged && image.kind === 'tiled') return image;
  return bakeMap(device, await textures.load(image), channel, value, transfer);
}

/** Each slot has a layout of its own, so two slots of one node cannot share a map either. */
function materialForSlotAlone(doc: StudioDocument, nodeId: Id, slot: number) {
  const owned = ownMaterial(doc, nodeId, slot);
  const node = meshNode(owned.doc, nodeId) as MeshNode;
  if (node.materialIds.filter(id => id === owned.material.id).length === 1) return owned;
  const names = Array.from(owned.doc.materials.values(), ({ name }) => name);
  const name = unusedName(owned.material.name, names, MAX_NAME_LENGTH);
  const material: Material = { ...owned.material, id: newId(), name };
  const materialIds = node.materialIds.map((id, at) => (at === slot ? material.id : id));
  return { doc: putNodes(putMaterial(owned.doc, material), { ...node, materialIds }), material };
}
