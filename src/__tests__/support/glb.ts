/** Packs glTF JSON and its one buffer into a GLB, with no help from the reader's library. */
export function packGlb(json: object, data: ArrayBufferView = new Uint8Array(0)) {
  const padded = (bytes: Uint8Array, fill: number) =>
    Buffer.concat([bytes, Buffer.alloc(-bytes.length & 3, fill)]);
  const words = (...values: number[]) => new Uint8Array(Uint32Array.from(values).buffer);
  const whole = { asset: { version: '2.0' }, buffers: [{ byteLength: data.byteLength }], ...json };
  const text = padded(Buffer.from(JSON.stringify(whole)), 0x20);
  const binary = padded(new Uint8Array(data.buffer, data.byteOffset, data.byteLength), 0);
  return new Uint8Array(
    Buffer.concat([
      words(0x46546c67, 2, 28 + text.length + binary.length),
      words(text.length, 0x4e4f534a),
      text,
      words(binary.length, 0x004e4942),
      binary,
    ]),
  );
}
