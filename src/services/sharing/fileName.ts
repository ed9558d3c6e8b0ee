/** On iOS, on Windows, or in a file's URL. A name that starts with a dot is hidden. */
const UNFIT_FOR_FILE_NAMES = /^\.|[/\\:*?"<>|#%\0-\x1f]/g;

/** @example fileName('Polyrhythm 4:3', 'musicxml') // 'Polyrhythm 4-3.musicxml' */
export function fileName(title: string, extension: string): string {
  return `${title.replace(UNFIT_FOR_FILE_NAMES, '-')}.${extension}`;
}
