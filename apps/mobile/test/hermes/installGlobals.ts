// What a phone provides and the Hermes command-line interpreter does not.

class TextEncoder {
  encode(text: string): Uint8Array {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  }
}

/** Not secure: the interpreter has no source of entropy. */
function getRandomValues(bytes: Uint8Array): Uint8Array {
  bytes.forEach((_byte, index) => (bytes[index] = Math.random() * 256));
  return bytes;
}

Object.assign(globalThis, { TextEncoder, crypto: { getRandomValues } });

export {};
