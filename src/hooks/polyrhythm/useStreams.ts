import { polyrhythmInputs } from '@/src/data/modules/polyrhythm';
import { withStream, type Stream } from '@/src/data/streams';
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

  const ownId = (): string => (id === polyrhythmInputs.initial.id ? newId() : id);

  function setStreams(next: Stream[]): void {
    changeSetup({ streams: next, id: ownId() });
  }

  function changeStream(index: number, change: Partial<Stream>): void {
    changeSetup((setup) => ({ streams: withStream(setup.streams, index, change), id: ownId() }));
  }

  return { streams, setStreams, changeStream };
}
