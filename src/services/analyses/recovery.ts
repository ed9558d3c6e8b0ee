import { EXAMPLE, nextNumberedName, savedAnalyses, type Analysis } from '@/src/data/analyses';
import type { Services } from '../services';
import { newId } from '../storage/newId';
import { openAnalysisAudio } from './analysisFolder';
import { INCOMING_FOLDER, TAKES_FOLDER } from './audioFiles';
import {
  addToList,
  newAnalysis,
  ORIGINAL,
  type ImportControl,
  type ImportServices,
} from './importAudio';
import { importTake, takePath } from './takes';

/** A record for the folder `id`, made from its audio. Null if it holds none that can be read. */
function describeFolder({ audioFiles, store }: ImportServices, id: string): Analysis | null {
  const copyName = audioFiles.list(id).find((name) => name.startsWith(ORIGINAL));
  if (!copyName) return null;
  const audioUri = `${id}/${copyName}`;
  const audio = openAnalysisAudio(audioFiles, { id, audioUri });
  const name =
    id === EXAMPLE.id ? EXAMPLE.name : nextNumberedName('Sound', store.get(savedAnalyses));
  return audio && newAnalysis({ id, name, sourceType: 'file', audioUri }, audio.samples);
}

/**
 * Mends what a kill or a damaged list has left: it deletes unfinished imports, saves each take that
 * has no analysis, and lists each folder that has no record. What fails waits for the next start.
 */
export async function recoverAnalyses(
  services: Pick<Services, 'audioFiles' | 'store' | 'tapeDeck'>,
  control: ImportControl,
): Promise<Analysis[]> {
  const { audioFiles, store, tapeDeck } = services;
  const recovered: Analysis[] = [];
  audioFiles.remove(INCOMING_FOLDER);

  tapeDeck.salvage(() => takePath(newId()));
  for (const id of audioFiles.list(TAKES_FOLDER)) {
    const result = await importTake(services, id, control);
    if (result?.ok) recovered.push(result.value);
  }

  const listedIds = new Set(store.get(savedAnalyses).map(({ id }) => id));
  for (const id of audioFiles.list('')) {
    const analysis = listedIds.has(id) ? null : describeFolder(services, id);
    if (analysis && (await addToList(store, analysis))) recovered.push(analysis);
  }
  return recovered;
}
