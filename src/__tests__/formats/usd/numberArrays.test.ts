import * as fc from 'fast-check';
import { parseNumbers, printNumbers } from '@/formats/usd/numberArrays';
import { runToEnd } from '@/utils/task';

const print = (values: Float32Array | Uint32Array, width: 1 | 2 | 3 = 1) =>
  Buffer.concat(runToEnd(printNumbers(values, width))).toString();
const parse = (text: string, Kind: typeof Float32Array | typeof Int32Array = Float32Array) =>
  runToEnd(parseNumbers({ bytes: new TextEncoder().encode(`[${text}]`), at: 1 }, Kind));

test('numbers are printed as a person would write them', () => {
  expect(print(Float32Array.of(0.1, -0, 1, -2.5, 0.002, 1234.5), 3)).toBe(
    '(0.1, -0, 1), (-2.5, 0.002, 1234.5)',
  );
  expect(print(Uint32Array.of(0, 9, 10, 2147483647))).toBe('0, 9, 10, 2147483647');
});

test('floats from across the whole range read back bit for bit, here and by Number()', () => {
  const bits = Uint32Array.from({ length: 400_000 }, (_, at) => Math.imul(at, 2654435761));
  const values = new Float32Array(bits.buffer).filter(Number.isFinite);
  const text = print(values);
  const same = (read: Float32Array | Int32Array | null) =>
    Buffer.from(read!.buffer).equals(Buffer.from(values.buffer));
  expect(same(parse(text))).toBe(true);
  expect(same(Float32Array.from(text.split(', '), Number))).toBe(true);
});

test('edge-case floats read back', () => {
  const floats = fc.float32Array({ noNaN: true, noDefaultInfinity: true });
  fc.assert(
    fc.property(floats, values => {
      expect(parse(print(values))).toEqual(values);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('other spellings are read', () => {
  expect(parse('( .5,1E2 ),\n(+3,4.)')).toEqual(Float32Array.of(0.5, 100, 3, 4));
});

test.each(['nan', 'inf', '1e39', '-', '1..2', '1-2', 'x'])('%s is refused', text => {
  expect(parse(`1, ${text}`)).toBeNull();
});

test.each(['1.5', '4294967296'])('%s is not an index', text => {
  expect(parse(text, Int32Array)).toBeNull();
});

test.each([0, 6143, 6144, 6145, 12288])('%i indices are read whole, across steps', length => {
  const values = Int32Array.from({ length }, (_, at) => at - 1);
  expect(parse(values.join(', '), Int32Array)).toEqual(values);
});
