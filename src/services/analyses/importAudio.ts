import { savedAnalyses, type Analysis } from '@/src/data/analyses';
import { FFT_SIZE, HOP_SIZE } from '@/src/data/analysisWindow';
import { audioFormat } from '@/src/dsp/files/audioFormat';
import { durationMs, type AudioReader } from '@/src/dsp/files/audioReader';
import { accept, refuse, type Parsed } from '@/src/theory/parse/parsed';
import type { Services } from '../services';
import type { Store } from '../storage/store';
import { whenAborted } from '../whenAborted';
import { bytesToWrite, writeAnalysisAudio } from './analysisFolder';
import { INCOMING_FOLDER, type AudioFiles } from './audioFiles';
import { readAudio, UNREADABLE } from './readAudio';

export const DISK_FULL = 'There isn’t enough storage on this device. Free some up and try again.';
const NOT_SAVED = 'Couldn’t save this analysis. Try again.';

/** The untouched copy's name, before its extension. */
export const ORIGINAL = 'original';
/** With less than this left, a failure is put down to the disk. */
const NEARLY_FULL_BYTES = 1e6;

/** A picked file, a recording or the example. */
export interface AudioSource {
  id: string;
  type: Analysis['sourceType'];
  /** Leaves a file at `path`, and gives the analysis's name. Null if the user backed out. */
  deliver(path: string): Promise<Parsed<string> | null>;
}

export interface ImportProgress {
  name: string;
  /** Null while the decoder works, since it tells nothing. */
  percent: number | null;
}

export interface ImportControl {
  signal: AbortSignal;
  onProgress?(progress: ImportProgress): void;
}

/** Null if it was canceled. */
export type ImportResult = Parsed<Analysis> | null;

export type ImportServices = Pick<Services, 'audioFiles' | 'store'>;

export function newAnalysis(
  details: Pick<Analysis, 'id' | 'name' | 'sourceType' | 'audioUri'>,
  audio: AudioReader,
): Analysis {
  return {
    ...details,
    sampleRate: audio.sampleRate,
    durationMs: durationMs(audio),
    fftSize: FFT_SIZE,
    hopSize: HOP_SIZE,
    createdAt: new Date().toISOString(),
  };
}

async function prepare(
  files: AudioFiles,
  folder: string,
  source: AudioSource,
  { signal, onProgress }: ImportControl,
): Promise<ImportResult> {
  const name = await source.deliver(`${folder}/${ORIGINAL}`);
  if (!name?.ok) return name;
  if (signal.aborted) return null;
  onProgress?.({ name: name.value, percent: null });

  const file = files.open(`${folder}/${ORIGINAL}`);
  const format = file && audioFormat(file);
  if (!format) return refuse(UNREADABLE);
  // The decoder and the player both go by the extension, so it comes from what the file holds.
  const copyName = `${ORIGINAL}.${format.extension}`;
  files.move(`${folder}/${ORIGINAL}`, `${folder}/${copyName}`);

  // The decoder cannot be stopped, only left to finish unheard.
  const reading = readAudio(files, `${folder}/${copyName}`, format);
  const audio = await Promise.race([reading, whenAborted(signal)]);
  if (!audio?.ok) return audio;
  if (bytesToWrite(audio.value) > files.freeBytes()) return refuse(DISK_FULL);

  let shownPercent = 0;
  for (const share of writeAnalysisAudio(files, folder, audio.value)) {
    const percent = Math.floor(100 * share);
    if (percent > shownPercent) onProgress?.({ name: name.value, percent });
    shownPercent = percent;
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal.aborted) return null;
  }

  const { id, type: sourceType } = source;
  const audioUri = `${id}/${copyName}`;
  return accept(newAnalysis({ id, name: name.value, sourceType, audioUri }, audio.value.samples));
}

/** Resolves to whether the record reached the disk. If it did not, it is not listed. */
export async function addToList(store: Store, analysis: Analysis): Promise<boolean> {
  const others = (): Analysis[] => store.get(savedAnalyses).filter(({ id }) => id !== analysis.id);
  const isSaved = await store.set(savedAnalyses, [analysis, ...others()]);
  if (!isSaved) await store.set(savedAnalyses, others());
  return isSaved;
}

/** The audio goes first. If the app is killed before the record follows, the next start lists it. */
async function save(
  { audioFiles, store }: ImportServices,
  folder: string,
  analysis: Analysis,
): Promise<Parsed<Analysis>> {
  // The example and a recovered take come with an id that may have been saved before.
  audioFiles.remove(analysis.id);
  audioFiles.move(folder, analysis.id);
  if (await addToList(store, analysis)) return accept(analysis);
  discard(audioFiles, analysis.id);
  return refuse(NOT_SAVED);
}

export function discard(files: AudioFiles, path: string): void {
  try {
    files.remove(path);
  } catch {
    // The next start deals with it.
  }
}

/** Saves the source as an analysis. If it is refused or canceled, it leaves no record and no file. */
export async function importAudio(
  services: ImportServices,
  source: AudioSource,
  control: ImportControl,
): Promise<ImportResult> {
  const { audioFiles } = services;
  const folder = `${INCOMING_FOLDER}/${source.id}`;
  try {
    const prepared = await prepare(audioFiles, folder, source, control);
    return prepared?.ok ? await save(services, folder, prepared.value) : prepared;
  } catch {
    return refuse(audioFiles.freeBytes() < NEARLY_FULL_BYTES ? DISK_FULL : UNREADABLE);
  } finally {
    discard(audioFiles, folder);
  }
}
