/** UTF-8, as `midi-file` takes it: one character for each byte. */
export function toMidiText(text: string): string {
  return encodeURIComponent(text).replace(/%(..)/g, (_, hex) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

/** MIDI names no encoding. Today's programs write UTF-8, and older ones wrote Latin-1. */
export function fromMidiText(bytes: Uint8Array): string {
  const codes = Array.from(bytes);
  try {
    return decodeURIComponent(
      codes.map((code) => `%${code.toString(16).padStart(2, '0')}`).join(''),
    );
  } catch {
    return codes.map((code) => String.fromCharCode(code)).join('');
  }
}
