import { docOf, withKeys } from '@/__tests__/support/documents';
import { retime } from '@/document/append/retime';

const timing = (fps: number, frameStart = 0) => ({ fps, frameStart });

/** Each key's value is its old frame, so the result reads [new frame, old frame]. */
function retimed(frames: number[], from, to, easing = 'linear') {
  const keys = frames.map(frame => [frame, frame, { easing }]);
  return retime(withKeys(docOf(), 'lamp', 'light.intensity', ...keys).keyframes, from, to)
    .map(key => [key.frame, key.value])
    .sort((a, b) => a[0] - b[0]);
}

test('one second at 60 fps is one second at 24, from the start of each timeline', () => {
  expect(retimed([10, 41, 70], timing(60, 10), timing(24, 1))).toEqual([
    [1, 10],
    [13, 41],
    [25, 70],
  ]);
  expect(retimed([0, 1, 24], timing(24), timing(60))).toEqual([
    [0, 0],
    [3, 1],
    [60, 24],
  ]);
});

test('of keys on one frame the nearest stays, or the latest constant one', () => {
  // 9, 10 and 11 fall at 3.6, 4 and 4.4.
  const frames = [0, 9, 10, 11, 60];
  expect(retimed(frames, timing(60), timing(24))).toEqual([
    [0, 0],
    [4, 10],
    [24, 60],
  ]);
  expect(retimed(frames, timing(60), timing(24), 'constant')).toEqual([
    [0, 0],
    [4, 11],
    [24, 60],
  ]);
});

test('first and last values survive nearer keys, and the last moves on if they meet', () => {
  expect(retimed([9, 10, 20, 21], timing(60), timing(24))).toEqual([
    [4, 9],
    [8, 21],
  ]);
  expect(retimed([9, 10, 11], timing(60), timing(24))).toEqual([
    [4, 9],
    [5, 11],
  ]);
});

test.each([0, 10])('an object hidden for frame %i alone comes back', frame => {
  const keys = [
    [0, true],
    [frame, false],
    [frame + 1, true],
    [60, false],
  ].slice(frame === 0 ? 1 : 0);
  const { keyframes } = withKeys(docOf(), 'cube', 'visibility', ...keys);
  const track = retime(keyframes, timing(60), timing(24)).sort((a, b) => a.frame - b.frame);
  expect(track.filter(key => key.frame <= 5).at(-1).value).toBe(true);
});

test('easing and handles are kept', () => {
  const shape = { easing: 'easeOut', handleIn: [1, 2, 3], handleOut: [4, 5, 6] };
  const { keyframes } = withKeys(docOf(), 'cube', 'position', [30, [0, 0, 0], shape]);
  expect(retime(keyframes, timing(30), timing(24))).toMatchObject([{ frame: 24, ...shape }]);
});
