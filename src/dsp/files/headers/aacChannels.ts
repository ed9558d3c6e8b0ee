import { bitReader } from '../bytes';

type NextBits = ReturnType<typeof bitReader>;

/** How many channels each of AAC's numbered layouts has. Layout 0 is spelled out instead. */
const LAYOUT_CHANNELS = [0, 1, 2, 3, 4, 5, 6, 8, 0, 0, 0, 7, 8, 24, 8, 0];
/** This profile stores one channel and decodes to two. */
const PARAMETRIC_STEREO = 29;

/** Counts the channels of a layout that is spelled out, in a "program config element". */
function spelledOutChannels(next: NextBits): number {
  next(10); // Its tag, profile and rate
  const frontSideAndBack = next(4) + next(4) + next(4);
  let channelCount = next(2); // The subwoofers
  next(7); // Data and coupling elements
  for (const mixdownBits of [4, 4, 3]) if (next(1)) next(mixdownBits);
  for (let element = 0; element < frontSideAndBack; element += 1) {
    channelCount += next(1) ? 2 : 1;
    next(4); // Its tag
  }
  return channelCount;
}

/** From the "audio specific config" that an M4A file holds. */
export function configChannels(config: Uint8Array): number {
  const next = bitReader(config);
  const profile = next(5);
  if (profile === PARAMETRIC_STEREO) return 2;
  // A field of all ones says that a longer one follows: first for the profile, then for the rate.
  if (profile === 31) next(6);
  if (next(4) === 15) next(24);
  const layout = next(4);
  next(3); // Flags for the frames
  return layout === 0 ? spelledOutChannels(next) : LAYOUT_CHANNELS[layout];
}

/** From the first frame of a raw AAC file. */
export function frameChannels(frame: Uint8Array): number {
  const next = bitReader(frame);
  next(15); // The sync word, version and layer
  const checksumBits = next(1) ? 0 : 16;
  next(7); // The profile and rate
  const layout = next(3);
  next(30 + checksumBits + 3); // The rest of the header, and the first element's kind
  return layout === 0 ? spelledOutChannels(next) : LAYOUT_CHANNELS[layout];
}
