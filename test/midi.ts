import { parseMidi } from 'midi-file';

/** Gives a function that lists the file’s events of one type, each with its tick and its seconds. */
export function readMidi(bytes) {
  const { header, tracks } = parseMidi(bytes);
  const events = tracks.flatMap((track) => {
    let tick = 0;
    return track.map((event) => ({ ...event, tick: (tick += event.deltaTime) }));
  });

  let tempo = { tick: 0, seconds: 0, microsecondsPerBeat: 500_000 };
  const timed = events
    .sort((a, b) => a.tick - b.tick)
    .map((event) => {
      const quarters = (event.tick - tempo.tick) / header.ticksPerBeat;
      const seconds = tempo.seconds + (quarters * tempo.microsecondsPerBeat) / 1e6;
      if (event.type === 'setTempo') tempo = { ...event, seconds };
      return { ...event, seconds };
    });
  return (type) => timed.filter((event) => event.type === type);
}
