import { decodeText } from '../../parse/decodeText';

/** UTF-8, as `midi-file` takes it: one character for each byte. */
export function toMidiText(text: string): string {
  return encodeURIComponent(text).replace(/%(..)/g, (_, hex) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

export function fromMidiText(text: string): string {
  return decodeText(Uint8Array.from(text, (byte) => byte.charCodeAt(0)));
}
