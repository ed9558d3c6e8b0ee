import { MAX_RECORDING_MINUTES, nextNumberedName, savedAnalyses } from '@/src/data/analyses';
import { audioFormat } from '@/src/dsp/files/audioFormat';
import { WAV_BYTES_PER_FRAME, wavHeader } from '@/src/dsp/files/writeWav';
import { accept, refuse, type Parsed } from '@/src/theory/parse/parsed';
import { MINUTE_MS } from '@/src/theory/time/units';
import { MIC_FAILURE } from '../audio/micControl';
import type { Services } from '../services';
import { newId } from '../storage/newId';
import { TAKES_FOLDER } from './audioFiles';
import { borrowSession } from './borrowSession';
import {
  discard,
  DISK_FULL,
  importAudio,
  type ImportControl,
  type ImportResult,
  type ImportServices,
} from './importAudio';
import type { TakeStatus } from './tapeDeck';

export const RECORDING_SOUND = 'spectrogram/recording';
/** The longest take, and the copy that its import makes. */
const ROOM_TO_RECORD_BYTES = 120e6;
const TAKE_KEPT = 'The recording is kept, and is added when Sesqui next starts.';

export function takePath(id: string): string {
  return `${TAKES_FOLDER}/${id}`;
}

/**
 * Records until the engine is stopped, for whatever reason, and gives the take's id. Null if it was
 * stopped before it began.
 */
export async function recordTake(
  { audio, audioFiles, tapeDeck }: Pick<Services, 'audio' | 'audioFiles' | 'tapeDeck'>,
  onStatus: (status: TakeStatus) => void,
): Promise<Parsed<string> | null> {
  if (audioFiles.freeBytes() < ROOM_TO_RECORD_BYTES) return refuse(DISK_FULL);
  const id = newId();
  try {
    const hasRecorded = await borrowSession(
      audio,
      RECORDING_SOUND,
      'playAndRecord',
      async (loan) => {
        const take = await tapeDeck.record(MAX_RECORDING_MINUTES * MINUTE_MS);
        await loan.pollUntilOver(() => {
          const status = take.status();
          if (status.isRecording) onStatus(status);
          else loan.end();
        });
        await take.finish(takePath(id));
      },
    );
    return hasRecorded ? accept(id) : null;
  } catch {
    return refuse(MIC_FAILURE);
  }
}

/** A recorder that was killed never wrote the length into its header, so the copy gets a new one. */
function copyTake({ audioFiles, store }: ImportServices, id: string, path: string): Parsed<string> {
  const take = audioFiles.open(takePath(id));
  const format = take && audioFormat(take);
  if (!take || !format?.pcm || take.size < format.pcm.data.start + WAV_BYTES_PER_FRAME) {
    audioFiles.remove(takePath(id));
    return refuse(MIC_FAILURE);
  }
  const { start } = format.pcm.data;
  const frameCount = Math.floor((take.size - start) / WAV_BYTES_PER_FRAME);
  audioFiles.append(path, wavHeader(frameCount, format.sampleRate));
  audioFiles.append(path, take.read(start, frameCount * WAV_BYTES_PER_FRAME));
  return accept(nextNumberedName('Recording', store.get(savedAnalyses)));
}

/** A take cannot be made again, so it stays where it is until its analysis is saved. */
export async function importTake(
  services: ImportServices,
  id: string,
  control: ImportControl,
): Promise<ImportResult> {
  const deliver = async (path: string): Promise<Parsed<string>> => copyTake(services, id, path);
  const result = await importAudio(services, { id, type: 'mic', deliver }, control);
  if (result?.ok) discard(services.audioFiles, takePath(id));
  const isKept = services.audioFiles.open(takePath(id)) !== null;
  return result?.ok === false && isKept ? refuse(`${result.message} ${TAKE_KEPT}`) : result;
}
