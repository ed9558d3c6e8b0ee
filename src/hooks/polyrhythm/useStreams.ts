import { polyrhythmInputs } from '@/src/data/modules/polyrhythm';
import type { Stream } from '@/src/data/streams';
import { newId } from '@/src/services/storage/newId';
import { useInputs } from '../useInputs';

interface Streams {
  streams: Stream[];
  setStreams(streams: Stream[]): void;
  changeStream(index: number, change: Partial<Stream>): void;
}

/** The polyrhythm's streams. Changing them makes the bundled example a setup with its own id. */
export function useStreams(): Streams {
  const [{ id, streams }, changeSetup] = useInputs(polyrhythmInputs);

  function setStreams(next: Stream[]): void {
    changeSetup({ streams: next, id: id === polyrhythmInputs.initial.id ? newId() : id });
  }

  function changeStream(index: number, change: Partial<Stream>): void {
    setStreams(streams.map((stream, at) => (at === index ? { ...stream, ...change } : stream)));
  }

  return { streams, setStreams, changeStream };
}
