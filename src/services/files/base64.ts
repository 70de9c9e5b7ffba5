import type { Bytes } from '@/types/image';
import type { Task } from '@/utils/task';

// react-native-fs carries bytes as base64, and its own encoders are JavaScript that takes seconds
// a megabyte on Hermes. These use the engine's btoa and atob.

const BYTES_PER_PIECE = 512 * 1024;
const BYTES_PER_CALL = 8192;
/** A multiple of four, so that each step decodes alone. */
const CHARACTERS_PER_STEP = 128 * 1024;

/** Regroups chunks of any size into pieces of about half a megabyte, each valid base64 alone. */
export function* encodeBase64Pieces(chunks: Iterable<Bytes>): Generator<string, void, void> {
  let parts: string[] = [];
  let size = 0;
  for (const chunk of chunks) {
    for (let at = 0; at < chunk.length; at += BYTES_PER_CALL) {
      const codes = chunk.subarray(at, at + BYTES_PER_CALL);
      parts.push(Reflect.apply(String.fromCharCode, null, codes));
      size += codes.length;
      if (size < BYTES_PER_PIECE) continue;
      yield btoa(parts.join(''));
      parts = [];
      size = 0;
    }
  }
  if (size > 0) yield btoa(parts.join(''));
}

function copyCodes(binary: string, bytes: Bytes, start: number): void {
  // ASCII, which a .usda nearly all is, can be copied natively: it is its own UTF-8.
  const utf8 = new TextEncoder().encode(binary);
  if (utf8.length === binary.length) {
    bytes.set(utf8, start);
    return;
  }
  for (let at = 0, end = binary.length; at < end; at++) bytes[start + at] = binary.charCodeAt(at);
}

export function* decodeBase64(text: string): Task<Bytes> {
  const padding = text.endsWith('==') ? 2 : Number(text.endsWith('='));
  const bytes = new Uint8Array((text.length / 4) * 3 - padding);
  for (let at = 0; at < text.length; at += CHARACTERS_PER_STEP) {
    copyCodes(atob(text.slice(at, at + CHARACTERS_PER_STEP)), bytes, (at / 4) * 3);
    yield at / text.length;
  }
  return bytes;
}
