export function flipBit(bytes: Uint8Array, bitIndex = 0): Uint8Array {
  const altered = bytes.slice();
  altered[Math.floor(bitIndex / 8) % bytes.length] ^= 1 << (bitIndex % 8);
  return altered;
}
