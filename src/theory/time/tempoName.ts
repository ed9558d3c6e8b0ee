/** The scale printed on a mechanical metronome, with Grave below it. */
const TEMPO_NAMES = [
  { belowBpm: 40, name: 'Grave' },
  { belowBpm: 60, name: 'Largo' },
  { belowBpm: 66, name: 'Larghetto' },
  { belowBpm: 76, name: 'Adagio' },
  { belowBpm: 108, name: 'Andante' },
  { belowBpm: 120, name: 'Moderato' },
  { belowBpm: 168, name: 'Allegro' },
  { belowBpm: 200, name: 'Presto' },
];

export function tempoName(bpm: number): string {
  return TEMPO_NAMES.find(({ belowBpm }) => bpm < belowBpm)?.name ?? 'Prestissimo';
}
