import { EXAMPLE, nameFromFile } from '@/src/data/analyses';
import { wavFile } from '@/src/dsp/files/writeWav';
import { sawtooth } from '@/src/dsp/sawtooth';
import { accept } from '@/src/theory/parse/parsed';
import type { Services } from '../services';
import { newId } from '../storage/newId';
import type { AudioSource } from './importAudio';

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

export function exampleFile({ audioFiles }: Pick<Services, 'audioFiles'>): AudioSource {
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
