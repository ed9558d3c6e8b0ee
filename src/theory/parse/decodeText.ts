const UTF_8_MARK = [0xef, 0xbb, 0xbf];
/** What Windows saves as the bytes from 0x80 to 0x9F, which Latin-1 leaves to control codes. */
const WINDOWS_CHARACTERS = '€�‚ƒ„…†‡ˆ‰Š‹Œ�Ž��‘’“”•–—˜™š›œ�žŸ';

function latin1Character(byte: number): string {
  return WINDOWS_CHARACTERS.charAt(byte - 0x80) || String.fromCharCode(byte);
}

/**
 * For a format that names no encoding. Today's programs write UTF-8, and older ones wrote Latin-1,
 * which Expo's `TextDecoder` does not know.
 */
export function decodeText(bytes: Uint8Array): string {
  const isMarkedUtf8 = UTF_8_MARK.every((byte, index) => bytes[index] === byte);
  try {
    return new TextDecoder('utf-8', { fatal: !isMarkedUtf8 }).decode(bytes);
  } catch {
    return Array.from(bytes, latin1Character).join('');
  }
}
