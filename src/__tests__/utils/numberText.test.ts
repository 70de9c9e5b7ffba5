import { formatNumber, readNumber } from '@/utils/numberText';

describe('reading a typed number', () => {
  it.each([
    ['1,5', 1.5],
    [' -.25 ', -0.25],
    ['−2', -2],
    ['3.', 3],
    ['1e-3', 0.001],
  ])('takes "%s"', (text, value) => expect(readNumber(text, {})).toEqual({ value }));

  it.each(['', '-', '1,2,3', '0x10', 'Infinity', '1e999', '2 m'])('refuses "%s"', text =>
    expect(readNumber(text, {})).toEqual({ error: 'Enter a number.' }),
  );

  it('names the range that was missed', () => {
    expect(readNumber('4', { min: 1, max: 3 })).toEqual({ error: 'Enter 1 to 3.' });
    expect(readNumber('-1', { min: 0 })).toEqual({ error: 'Enter 0 or more.' });
    expect(readNumber('1.5', { integer: true })).toEqual({ error: 'Enter a whole number.' });
  });
});

it('shows a number without float noise or a negative zero', () => {
  expect([0.1 + 0.2, -1e-9, 2].map(value => formatNumber(value))).toEqual(['0.3', '0', '2']);
});
