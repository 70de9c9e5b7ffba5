import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { BLACK_SKY } from '@/document/create';
import { evaluate } from '@/document/evaluate';
import { encodeExr } from '@/formats/exr';
import { readGlb } from '@/formats/gltf/readGlb';
import { identifyImage } from '@/formats/image';
import type { FloatPixels } from '@/types/image';
import { withDevice } from '../../support/gpu';
import { describeWithShared, readShared, sharedPath } from '../../support/sharedFiles';
import { jobOf, radianceOf } from '../../support/tracerScenes';

withDevice();

function compareWithReference(image: FloatPixels, name: string) {
  const folder = mkdtempSync(join(tmpdir(), 'render-'));
  try {
    const path = join(folder, 'render.exr');
    writeFileSync(path, encodeExr(image));
    const args = [
      sharedPath('renders/compare.mjs'),
      path,
      sharedPath(`renders/${name}.reference.exr`),
    ];
    return JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

describeWithShared('beside Blender Cycles', () => {
  test.each([
    ['room-matte', 0.004],
    ['room-glass', 0.036],
    ['room-knot', 0.0036],
    ['sunny', 0.0023],
  ])('%s is as bright in every block, and about as clean', async (name, cyclesError) => {
    const { doc } = await readGlb(readShared(`renders/${name}.glb`), name);
    const sky = `renders/${name}.sky.hdr`;
    const image = existsSync(sharedPath(sky)) ? identifyImage(readShared(sky)) : null;
    const scene = evaluate({ ...doc, environment: { ...BLACK_SKY, image } }, 0);
    const render = await radianceOf(jobOf(scene, { width: 128, height: 128, samplesTarget: 64 }));

    const { bias, worstBlock, relMse } = compareWithReference(render, name);
    expect(Math.abs(bias)).toBeLessThan(0.02);
    expect(worstBlock).toBeLessThan(0.1);
    expect(relMse).toBeLessThan(cyclesError * 1.5);
  });
});
