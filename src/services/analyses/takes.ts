import { MAX_RECORDING_MINUTES, nextRecordingName, savedAnalyses } from '@/src/data/analyses';
import { audioFormat } from '@/src/dsp/files/audioFormat';
import { WAV_BYTES_PER_FRAME, wavHeader } from '@/src/dsp/files/writeWav';
import { accept, refuse, type Parsed } from '@/src/theory/parse/parsed';
import { MINUTE_MS } from '@/src/theory/time/units';
import { MIC_FAILURE } from '../audio/micControl';
import type { Services } from '../services';
import { newId } from '../storage/newId';
import { INCOMING_FOLDER, TAKES_FOLDER } from './audioFiles';
import { borrowSession } from './borrowSession';
import { DISK_FULL, importAudio, type AudioSource } from './importAudio';
import type { TakeStatus } from './tapeDeck';

const RECORDING = 'spectrogram/recording';
/** The longest take, and the two copies that its import makes. */
const ROOM_TO_RECORD_BYTES = 180e6;

function takePath(id: string): string {
  return `${TAKES_FOLDER}/${id}`;
}

/** A take cannot be made again, so it is copied, and stays where it is until its analysis is saved. */
function storedTake({ audioFiles, store }: Services, id: string): AudioSource {
  const keptPath = takePath(id);

  async function deliver(path: string): Promise<Parsed<string>> {
    const take = audioFiles.open(keptPath);
    const format = take && audioFormat(take);
    if (!take || !format?.pcm || take.size < format.pcm.data.start + WAV_BYTES_PER_FRAME) {
      audioFiles.remove(keptPath);
      return refuse(MIC_FAILURE);
    }
    // A recorder that was killed never wrote the length into its header, so the copy gets a new one.
    const { start } = format.pcm.data;
    const frameCount = Math.floor((take.size - start) / WAV_BYTES_PER_FRAME);
    audioFiles.append(path, wavHeader(frameCount, format.sampleRate));
    audioFiles.append(path, take.read(start, frameCount * WAV_BYTES_PER_FRAME));
    return accept(nextRecordingName(store.get(savedAnalyses)));
  }

  return { id, type: 'mic', deliver, keptPath };
}

/** Records until the engine is stopped, for whatever reason, and keeps what it has. */
export function recording(services: Services, onStatus: (status: TakeStatus) => void): AudioSource {
  const { audio, audioFiles, tapeDeck } = services;
  const source = storedTake(services, newId());

  function record(): Promise<boolean> {
    return borrowSession(audio, RECORDING, 'playAndRecord', async (loan) => {
      const take = await tapeDeck.record(MAX_RECORDING_MINUTES * MINUTE_MS);
      await loan.pollUntilOver(() => {
        const status = take.status();
        if (status.isRecording) onStatus(status);
        else loan.end();
      });
      await take.finish(takePath(source.id));
    });
  }

  return {
    ...source,
    async deliver(path) {
      if (audioFiles.freeBytes() < ROOM_TO_RECORD_BYTES) return refuse(DISK_FULL);
      try {
        if (!(await record())) return null;
      } catch {
        return refuse(MIC_FAILURE);
      }
      return source.deliver(path);
    },
  };
}

/**
 * For start-up, before anything records or imports. Deletes what an unfinished import left, and
 * saves each take that has no analysis yet. One that still cannot be saved waits for the next start.
 */
export async function recoverTakes(
  services: Services,
  onRecovered: (name: string) => void,
): Promise<void> {
  const { audioFiles, tapeDeck } = services;
  audioFiles.remove(INCOMING_FOLDER);
  tapeDeck.salvage(() => takePath(newId()));
  for (const id of audioFiles.list(TAKES_FOLDER)) {
    const result = await importAudio(services, storedTake(services, id));
    if (result?.ok) onRecovered(result.value.name);
  }
}
