import { EXAMPLE, savedAnalyses, type Analysis } from '@/src/data/analyses';
import { spectrogramInputs } from '@/src/data/modules/spectrogram';
import { createEmitter } from '../emitter';
import type { Services } from '../services';
import { changeInputs } from '../storage/changeInputs';
import { openAnalysisAudio } from './analysisFolder';
import {
  importAudio,
  type ImportControl,
  type ImportProgress,
  type ImportResult,
} from './importAudio';
import { FILE_SOUND } from './playFile';
import { recoverAnalyses } from './recovery';
import { exampleFile, pickedFile } from './sources';
import { importTake, RECORDING_SOUND, recordTake } from './takes';
import type { TakeStatus } from './tapeDeck';

export type IntakeState =
  | { phase: 'idle' }
  | { phase: 'recording'; seconds: number }
  | ({ phase: 'importing'; canCancel: boolean } & ImportProgress);

/**
 * Brings sounds in as analyses, and opens them: idle → (recording →) importing → idle. It does one
 * job at a time, and ignores a request that comes during another.
 */
export interface Intake {
  importFile(): void;
  /** The microphone must already be allowed. */
  record(): void;
  /** The take is then imported. */
  stopRecording(): void;
  /** Ends a picked file's import. A take cannot be made again, so its import goes on. */
  cancel(): void;
  /** Ends any job, and resolves when it has written its last. */
  abandon(): Promise<void>;
  /** For start-up. Gives the analyses that were lost and are listed again. */
  recover(): Promise<Analysis[]>;

  state(): IntakeState;
  /** For changes of `state`. Each of these three returns its unsubscribe. */
  subscribe(listener: () => void): () => void;
  onLevel(listener: (levelDb: number) => void): () => void;
  /** The message is for the user. */
  onFailed(listener: (message: string) => void): () => void;
}

const IDLE: IntakeState = { phase: 'idle' };

export function createIntake(
  services: Pick<Services, 'audio' | 'audioFiles' | 'store' | 'tapeDeck'>,
): Intake {
  const { audio, audioFiles, store } = services;
  const changes = createEmitter();
  const levels = createEmitter<number>();
  const failures = createEmitter<string>();
  let state = IDLE;
  let job: { abort(): void; ended: Promise<unknown> } | null = null;

  function setState(next: IntakeState): void {
    state = next;
    changes.emit();
  }

  async function run<T>(work: (signal: AbortSignal) => Promise<T>): Promise<T | null> {
    if (job) return null;
    const controller = new AbortController();
    const result = work(controller.signal).finally(() => {
      job = null;
      setState(IDLE);
    });
    job = { abort: () => controller.abort(), ended: Promise.allSettled([result]) };
    return result;
  }

  function showingProgress(signal: AbortSignal, { canCancel = false } = {}): ImportControl {
    return {
      signal,
      onProgress: (progress) => setState({ phase: 'importing', canCancel, ...progress }),
    };
  }

  function showTake({ elapsedMs, levelDb }: TakeStatus): void {
    levels.emit(levelDb);
    const seconds = Math.floor(elapsedMs / 1000);
    if (state.phase === 'recording' && seconds > state.seconds) setState({ ...state, seconds });
  }

  function openOrReport(result: ImportResult): void {
    if (result?.ok) changeInputs(store, spectrogramInputs, { analysis: result.value.id });
    else if (result) failures.emit(result.message);
  }

  async function pickAndImport(signal: AbortSignal): Promise<void> {
    audio.stop(FILE_SOUND);
    const control = showingProgress(signal, { canCancel: true });
    openOrReport(await importAudio(services, pickedFile(services), control));
  }

  async function recordAndImport(signal: AbortSignal): Promise<void> {
    setState({ phase: 'recording', seconds: 0 });
    const take = await recordTake(services, showTake);
    openOrReport(take?.ok ? await importTake(services, take.value, showingProgress(signal)) : take);
  }

  function stopRecording(): void {
    audio.stop(RECORDING_SOUND);
  }

  function listedExample(): Analysis | undefined {
    return store.get(savedAnalyses).find(({ id }) => id === EXAMPLE.id);
  }

  /** It is listed without its audio, or open without being listed. */
  function isExampleBroken(): boolean {
    const example = listedExample();
    if (example) return openAnalysisAudio(audioFiles, example) === null;
    return store.get(spectrogramInputs).analysis === EXAMPLE.id;
  }

  async function importExample(signal: AbortSignal): Promise<void> {
    const result = await importAudio(services, exampleFile(services), showingProgress(signal));
    if (result?.ok !== false) return;
    failures.emit(result.message);
    changeInputs(store, spectrogramInputs, { analysis: null });
  }

  // The example is opened like any analysis, by its id, and is made the first time that happens.
  store.watch(spectrogramInputs, async ({ analysis }) => {
    if (analysis !== EXAMPLE.id) return;
    await job?.ended;
    if (!listedExample()) await run(importExample);
  });

  async function recover(signal: AbortSignal): Promise<Analysis[]> {
    const recovered = await recoverAnalyses(services, showingProgress(signal));
    if (isExampleBroken()) await importExample(signal);
    return recovered;
  }

  return {
    importFile: () => run(pickAndImport),
    record: () => run(recordAndImport),
    stopRecording,
    cancel() {
      if (state.phase === 'importing' && state.canCancel) job?.abort();
    },
    async abandon() {
      stopRecording();
      // The example may be waiting for its turn.
      while (job) {
        job.abort();
        await job.ended;
      }
    },
    recover: async () => (await run(recover)) ?? [],

    state: () => state,
    subscribe: changes.subscribe,
    onLevel: levels.subscribe,
    onFailed: failures.subscribe,
  };
}
