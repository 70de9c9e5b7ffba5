import { FloatType } from 'three';
import { HDRLoader } from 'three/examples/jsm/loaders/HDRLoader.js';
import { decodeEnvironment } from '@/formats/hdr';
import { identifyImage } from '@/formats/image';
import { channelMeans, samplesMatching } from '../support/samples';
import { describeWithShared, readShared } from '../support/sharedFiles';

const decode = (bytes: Uint8Array<ArrayBuffer>) => decodeEnvironment(identifyImage(bytes));
const radianceFile = (size: string, pixels: number[]) =>
  Uint8Array.from([...Buffer.from(`#?RADIANCE\nFORMAT=32-bit_rle_rgbe\n\n${size}\n`), ...pixels]);

it('gives a mantissa its exact value', () => {
  const { data } = decode(radianceFile('-Y 1 +X 1', [128, 64, 32, 131]));
  expect([...data]).toEqual([4, 2, 1, 1].map(value => expect.closeTo(value, 5)));
});

it.each([
  ['-Y 2 +X 2', 'cut short'],
  ['-Y 2 +X 9000', 'more than 8192 pixels'],
  ['no size', 'header is damaged'],
])('refuses one pixel under the heading "%s"', (size, cause) => {
  expect(() => decode(radianceFile(size, [1, 2, 3, 128]))).toThrow(cause);
});

describeWithShared('public environments', () => {
  it.each(samplesMatching(/\.hdr$/))('$file has the measured radiance', expected => {
    const pixels = decode(readShared(`samples/${expected.file}`));
    expect(pixels).toMatchObject({ width: expected.width, height: expected.height });
    const [whole, topLeft] = [channelMeans(pixels), channelMeans(pixels, 0.5)];
    for (let channel = 0; channel < 3; channel++) {
      expect(whole[channel] / expected.mean[channel]).toBeCloseTo(1, 3);
      expect(topLeft[channel] / expected.meanTopLeft[channel]).toBeCloseTo(1, 3);
    }
  });

  it('agrees with three on every pixel', () => {
    const bytes = readShared('samples/hdr/dikhololo_night_1k.hdr');
    const theirs = new HDRLoader().setDataType(FloatType).parse(bytes.buffer).data;
    // three divides a mantissa by 255 where the format has 256.
    const differs = (value: number, at: number) => Math.abs(value - theirs[at]) > value / 250;
    expect(decode(bytes).data.findIndex(differs)).toBe(-1);
  });

  it.each([100, 5000, 800_000, 1_588_503])('refuses a file cut at byte %i', length => {
    const bytes = readShared('samples/hdr/rooitou_park_1k.hdr').slice(0, length);
    expect(() => decode(bytes)).toThrow('Could not read file');
  });

  it.each(['hdr/venice_sunset_512.exr', 'images/prototype_orange.png'])('refuses %s', file => {
    expect(() => decode(readShared(`samples/${file}`))).toThrow(/Could not read file.*Radiance/);
  });
});
