export type Id = string;

const hex = (value: number, digits: number): string => value.toString(16).padStart(digits, '0');
const randomBits = (count: number): number => Math.floor(Math.random() * 2 ** count);

/** A version 7 UUID. Hermes has no crypto, so the time backs up Math.random between runs. */
export function newId(): Id {
  const time = hex(Date.now(), 12);
  const version = hex(0x7000 + randomBits(12), 4);
  const variant = hex(0x8000 + randomBits(14), 4);
  const tail = hex(randomBits(24), 6) + hex(randomBits(24), 6);
  return `${time.slice(0, 8)}-${time.slice(8)}-${version}-${variant}-${tail}`;
}
