import { parseMidi, writeMidi } from 'midi-file';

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

export const tempo = (at, bpm) => ({
  at,
  type: 'setTempo',
  microsecondsPerBeat: Math.round(60e6 / bpm),
});
export const meter = (at, numerator, denominator) => ({
  at,
  type: 'timeSignature',
  numerator,
  denominator,
});
export const marker = (at, text) => ({ at, type: 'marker', text });

/** A score as another program writes it: the events, each `at` a number of quarters, and one long note. */
export function midiOf(events, quarters, timing = { ticksPerBeat: 480 }) {
  const conductor = events.map((event, index) => ({
    ...event,
    deltaTime: Math.round(480 * (event.at - (events[index - 1]?.at ?? 0))),
  }));
  const note = { type: 'noteOn', channel: 0, noteNumber: 60 };
  const part = [
    { type: 'programChange', deltaTime: 0, channel: 0, programNumber: 40 },
    { ...note, deltaTime: 0, velocity: 80 },
    { ...note, deltaTime: Math.round(480 * quarters), velocity: 0 },
  ];
  const tracks = [conductor, part].map((track) => [...track, { type: 'endOfTrack', deltaTime: 0 }]);
  return Uint8Array.from(
    writeMidi({ header: { format: 1, ...timing }, tracks }, { running: true }),
  );
}
