export const SOUND_SETS = [
  { id: 'wood', name: 'Wood' },
  { id: 'bell', name: 'Bell' },
  { id: 'rim', name: 'Rim' },
  { id: 'clave', name: 'Clave' },
  { id: 'cowbell', name: 'Cowbell' },
  { id: 'hi-hat', name: 'Hi-hat' },
  { id: 'beep', name: 'Beep' },
  { id: 'marimba', name: 'Marimba' },
  { id: 'drum', name: 'Drum' },
  { id: 'clap', name: 'Clap' },
] as const;

export type SoundSetId = (typeof SOUND_SETS)[number]['id'];
