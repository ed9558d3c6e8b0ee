/** UTF-8, as `midi-file` takes it: one character for each byte. */
export function toMidiText(text: string): string {
  return encodeURIComponent(text).replace(/%(..)/g, (_, hex) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

/** MIDI names no encoding. Today's programs write UTF-8, and older ones wrote Latin-1. */
export function fromMidiText(text: string): string {
  const escaped = Array.from(
    text,
    (byte) => `%${byte.charCodeAt(0).toString(16).padStart(2, '0')}`,
  );
  try {
    return decodeURIComponent(escaped.join(''));
  } catch {
    return text;
  }
}
