import {
  EXAMPLE,
  MAX_RECORDING_MINUTES,
  nameFromFile,
  nextRecordingName,
  savedAnalyses,
} from '@/src/data/analyses';
import { wavFile } from '@/src/dsp/files/writeWav';
import { sawtooth } from '@/src/dsp/sawtooth';
import { accept, refuse } from '@/src/theory/parse/parsed';
import { MIC_FAILURE } from '../audio/micControl';
import type { Services } from '../services';
import { newId } from '../storage/newId';
import { borrowSession } from './borrowSession';
import { DISK_FULL, type AudioSource } from './importAudio';
import type { TakeStatus } from './tapeDeck';

const RECORDING = 'spectrogram/recording';
/** The longest take, and its copy for analysis. A take cannot be made again, so this comes first. */
const ROOM_TO_RECORD_BYTES = 120e6;

export function pickedFile({ audioFiles }: Pick<Services, 'audioFiles'>): AudioSource {
  return {
    id: newId(),
    type: 'file',
    async deliver(path) {
      const fileName = await audioFiles.pick(path);
      return fileName === null ? null : accept(nameFromFile(fileName));
    },
  };
}

export function exampleFile({ audioFiles }: Services): AudioSource {
  const { id, name, hz, sampleRate, seconds } = EXAMPLE;
  return {
    id,
    type: 'file',
    async deliver(path) {
      audioFiles.append(path, wavFile(sawtooth(hz, sampleRate, seconds), sampleRate));
      return accept(name);
    },
  };
}

/** Records until the engine is stopped, for whatever reason, and keeps what it has. */
export function recording(
  { audio, audioFiles, store, tapeDeck }: Services,
  onStatus: (status: TakeStatus) => void,
): AudioSource {
  function recordTo(path: string): Promise<boolean> {
    return borrowSession(audio, RECORDING, async (loan) => {
      const take = await tapeDeck.record(MAX_RECORDING_MINUTES * 60_000);
      await loan.pollUntilOver(() => {
        const status = take.status();
        if (status.isRecording) onStatus(status);
        else loan.end();
      });
      await take.finish(path);
    });
  }

  return {
    id: newId(),
    type: 'mic',
    async deliver(path) {
      if (audioFiles.freeBytes() < ROOM_TO_RECORD_BYTES) return refuse(DISK_FULL);
      try {
        return (await recordTo(path)) ? accept(nextRecordingName(store.get(savedAnalyses))) : null;
      } catch {
        return refuse(MIC_FAILURE);
      }
    },
  };
}
