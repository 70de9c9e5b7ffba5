import { evaluate } from '@/document/evaluate';
import { createProject } from '@/document/newProject';
import { identifyImage } from '@/formats/image';
import { installServices } from '@/services/hostServices';
import { nodeImages } from '@/services/images/nodeImages.node';
import { rendering, useRender } from '@/stores/renderStore';
import { readExrUpward } from '../support/exr';
import { StandInMediaSaver, StandInSharer } from '../support/standInMedia';
import { FLAT_COLOUR, StandInRenderer } from '../support/standInRenderer';

let renderer: StandInRenderer;
let mediaSaver: StandInMediaSaver;
let sharer: StandInSharer;

const scene = evaluate(createProject('Cube'), 0);
const status = () => useRender.getState();
const settle = () => new Promise(resolve => setTimeout(resolve, 0));
const names = (files: { name: string }[]) => files.map(file => file.name);

async function renderWhole() {
  rendering.start(scene);
  renderer.tick(64);
  await settle();
}

beforeEach(() => {
  renderer = new StandInRenderer();
  mediaSaver = new StandInMediaSaver();
  sharer = new StandInSharer();
  installServices({ renderer, mediaSaver, sharer, images: nodeImages });
  rendering.discard();
  rendering.configure({
    size: { width: 4, height: 2 },
    samplesTarget: 64,
    transparent: true,
    hdr: true,
  });
});

describe('a render', () => {
  it('goes from idle through running to complete, counting its samples', async () => {
    expect(status().state).toBe('idle');
    rendering.start(scene);
    renderer.tick(10);
    expect(status()).toMatchObject({ state: 'running', samplesDone: 10, traversal: 'software' });
    await expect(rendering.save('Cube')).rejects.toThrow('no finished render');
    renderer.tick(100);
    await settle();
    expect(status()).toMatchObject({ state: 'complete', samplesDone: 64 });
  });

  it.each([
    [5, true],
    [0, false],
  ])('stopped after %i samples has an image: %s', async (samplesDone, hasImage) => {
    rendering.start(scene);
    renderer.tick(samplesDone);
    rendering.stop();
    await settle();
    expect(status()).toMatchObject({ state: 'stopped', samplesDone });
    expect(status().image !== null).toBe(hasImage);
  });

  it('fails with the GPU’s message, even while paused, and the next one works', async () => {
    rendering.start(scene);
    rendering.setPaused(true);
    renderer.end({ type: 'failed', message: 'Device lost' });
    expect(status()).toMatchObject({ state: 'failed', failure: 'Device lost', image: null });
    await renderWhole();
    expect(status()).toMatchObject({ state: 'complete', failure: null });
  });

  it('fails if its pixels cannot be read', async () => {
    renderer.gpuAvailable = false;
    await renderWhole();
    expect(status()).toMatchObject({ state: 'failed', failure: 'The GPU is not available.' });
  });

  it('pauses in the background and resumes with its samples', () => {
    rendering.start(scene);
    renderer.tick(20);
    rendering.setPaused(true);
    renderer.tick(20);
    expect(status()).toMatchObject({ state: 'running', paused: true, samplesDone: 20 });
    rendering.setPaused(false);
    renderer.tick();
    expect(status()).toMatchObject({ paused: false, samplesDone: 21 });
  });

  it('that ends in the background is read on return', async () => {
    rendering.start(scene);
    renderer.tick(63);
    rendering.setPaused(true);
    renderer.gpuAvailable = false;
    renderer.end({ type: 'complete' });
    await settle();
    renderer.gpuAvailable = true;
    rendering.setPaused(false);
    await settle();
    expect(status()).toMatchObject({ state: 'complete', image: { display: { width: 4 } } });
  });

  it('is not overwritten by the late ending of the one before', async () => {
    rendering.start(scene);
    renderer.tick(64);
    rendering.start(scene);
    await settle();
    expect(status()).toMatchObject({ state: 'running', samplesDone: 0, image: null });
  });

  it('is freed when it is discarded', async () => {
    rendering.start(scene);
    renderer.tick(3);
    rendering.discard();
    await settle();
    expect([status().state, renderer.job]).toEqual(['idle', null]);
  });
});

describe('saving', () => {
  beforeEach(renderWhole);

  it('gives a PNG with alpha and an EXR, with no GPU', async () => {
    renderer.gpuAvailable = false;
    expect(await rendering.save('Mug: 1/2')).toBe('photoAndHdr');
    const [[png], [exr]] = [mediaSaver.photos, mediaSaver.documents];
    expect(names([png, exr])).toEqual(['Mug 1 2.png', 'Mug 1 2.exr']);
    const { data } = await nodeImages.decode(identifyImage(png.bytes));
    expect([...data.subarray(0, 4)]).toEqual([...FLAT_COLOUR, 153]);
    expect(readExrUpward(exr.bytes).data[3]).toBeCloseTo(0.6);
    expect(sharer.shared).toEqual([]);
  });

  it('gives only the PNG when HDR is off', async () => {
    rendering.configure({ hdr: false });
    expect(await rendering.save('Mug')).toBe('photo');
    expect(mediaSaver.documents).toEqual([]);
  });

  it('falls back on the share sheet when photo access is denied', async () => {
    mediaSaver.photoAccess = false;
    expect(await rendering.save('Mug')).toBe('shared');
    expect(names(sharer.shared)).toEqual(['Mug.png', 'Mug.exr']);
  });

  it('says when the user backed out of placing the EXR', async () => {
    mediaSaver.userPicksPlace = false;
    expect(await rendering.save('Mug')).toBe('hdrCancelled');
  });

  it('keeps the image after a failure, to try again', async () => {
    jest.spyOn(mediaSaver, 'savePhoto').mockRejectedValueOnce(new Error('Disk full'));
    await expect(rendering.save('Mug')).rejects.toThrow('Disk full');
    expect(await rendering.save('Mug')).toBe('photoAndHdr');
  });
});
