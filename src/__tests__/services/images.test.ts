import sharp from 'sharp';
import { bytesWithoutExif, identifyImage } from '@/formats/image';
import { nodeImages } from '@/services/images/nodeImages.node';
import { premultiplyInPlace, toRgba, unpremultiplyInPlace } from '@/services/images/rawPixels';
import { channelMeans, samplesMatching } from '../support/samples';
import { describeWithShared, readShared } from '../support/sharedFiles';

const PIXELS = { width: 2, height: 1, data: Uint8Array.of(200, 100, 50, 255, 250, 10, 100, 51) };

it('keeps straight alpha through a PNG', async () => {
  const png = identifyImage(await nodeImages.encodePng(PIXELS));
  expect(png).toMatchObject({ format: 'png', width: 2, height: 1 });
  expect(await nodeImages.decode(png)).toEqual(PIXELS);
});

it('says that a PNG with no pixels is damaged', async () => {
  const png = identifyImage((await nodeImages.encodePng(PIXELS)).slice(0, 40));
  await expect(nodeImages.decode(png)).rejects.toThrow('Could not read file: the image is damaged');
});

describe('a phone’s raw pixels', () => {
  it.each([
    ['BGRA', [3, 2, 1, 4], [1, 2, 3, 4]],
    ['ARGB', [4, 1, 2, 3], [1, 2, 3, 4]],
    ['XBGR', [0, 3, 2, 1], [1, 2, 3, 255]],
    ['RGB', [1, 2, 3], [1, 2, 3, 255]],
  ])('are read from %s', (layout, source, rgba) => {
    expect([...toRgba(Uint8Array.from(source), layout)]).toEqual(rgba);
  });

  it('are premultiplied and restored', () => {
    const data = PIXELS.data.slice();
    premultiplyInPlace(data);
    expect([...data]).toEqual([200, 100, 50, 255, 50, 2, 20, 51]);
    unpremultiplyInPlace(data);
    expect(data).toEqual(PIXELS.data);
  });
});

describeWithShared('public images', () => {
  it.each(samplesMatching(/^images\/(?!Landscape)/))(
    '$file has the measured colours',
    async sample => {
      const image = identifyImage(readShared(`samples/${sample.file}`));
      expect([image.width, image.height]).toEqual([sample.width, sample.height]);
      const means = channelMeans(await nodeImages.decode(image), 0.5).slice(0, 3);
      expect(means.map(mean => mean / 255)).toEqual(
        sample.meanTopLeft.map(it => expect.closeTo(it)),
      );
    },
  );

  it('takes a turned JPEG as it is stored', async () => {
    const image = identifyImage(readShared('samples/images/Landscape_6.jpg'));
    const { width, height } = await nodeImages.decode(image);
    expect([image.width, image.height, width, height]).toEqual([1200, 1800, 1200, 1800]);
    expect((await sharp(image.bytes).metadata()).orientation).toBe(6);
    expect((await sharp(bytesWithoutExif(image)).metadata()).orientation).toBeUndefined();
  });
});
