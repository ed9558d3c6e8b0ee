import type { SpelledNote } from '@/src/theory/pitch/spelledNote';
import { ledgerSteps, placeInChord, type StaffPlace } from '@/src/theory/pitch/staff';
import { signsOf, type Signs } from './signs';
import { GAP_BEFORE_HEAD, HEAD_WIDTHS, spacesAboveMiddleC, type Notehead } from './staffGeometry';

/** A notehead, a ledger line or a note's signs. `x` is in staff spaces. */
interface Mark {
  step: number;
  x: number;
}

/** What is drawn for a note or a chord, from 0 to `width` staff spaces. */
export interface Marks {
  /** From the lowest sound up. */
  places: StaffPlace[];
  heads: Mark[];
  /** Each goes with a notehead at its `x`. */
  ledgers: Mark[];
  signs: (Mark & { signs: Signs })[];
  width: number;
}

interface ChordNote {
  step: number;
  signs: Signs;
  showsSign: boolean;
}

interface Box {
  left: number;
  right: number;
  bottom: number;
  top: number;
}

const HEAD_WIDTH = HEAD_WIDTHS.whole;
const GAP_ABOVE_SIGN = 0.15;
/** Wider than the gap among one note's signs, so that they read as a group. */
const GAP_BESIDE_SIGN = 0.4;
const GAP_BETWEEN_STACKS = 0.7;

/**
 * A stack has one note on each line or space, so A♭ with A takes two of them, side by side. Notes
 * that are written alike share a notehead.
 */
function intoStacks(places: StaffPlace[]): ChordNote[][] {
  const distinct = new Map<string, ChordNote>();
  for (const { pitch, step, showsSign } of places) {
    const signs = signsOf(pitch);
    distinct.set(signs.glyphs.map(({ glyph }) => glyph).join('') + step, {
      step,
      signs,
      showsSign,
    });
  }
  const stacks: ChordNote[][] = [];
  for (const note of [...distinct.values()].sort((a, b) => a.step - b.step)) {
    const stack = stacks.find((each) => each[each.length - 1].step < note.step);
    if (stack) stack.push(note);
    else stacks.push([note]);
  }
  return stacks;
}

/** The upper note of a second steps aside, to the right. */
function placeHeads(stack: ChordNote[]): Mark[] {
  const heads: Mark[] = [];
  for (const { step } of stack) {
    const below: Mark | undefined = heads[heads.length - 1];
    // The B below middle C is on the other staff.
    const isSecond = below?.step === step - 1 && step !== 0;
    heads.push({ step, x: isSecond && below.x === 0 ? HEAD_WIDTH : 0 });
  }
  return heads;
}

function placeLedgers(heads: Mark[]): Mark[] {
  return [0, HEAD_WIDTH].flatMap((x) => {
    const steps = heads.filter((head) => head.x === x).map(({ step }) => step);
    const outermost = [Math.min(-1, ...steps), Math.max(1, ...steps)];
    const needed = steps.includes(0) ? [0, ...outermost] : outermost;
    return needed.flatMap(ledgerSteps).map((step) => ({ step, x }));
  });
}

/** The order in which an engraver sets accidentals: the highest, the lowest, and so on inward. */
function outsideIn(ascending: ChordNote[]): ChordNote[] {
  const last = ascending.length - 1;
  return ascending.map((_, turn) => ascending[turn % 2 === 0 ? last - turn / 2 : (turn - 1) / 2]);
}

/** Each note's signs go as near to the noteheads as what is already there allows. */
function placeSigns(stack: ChordNote[]): Marks['signs'] {
  // From right to left.
  const taken: Box[] = [];
  const signed = stack.filter(({ showsSign }) => showsSign);
  const staves = [signed.filter(({ step }) => step >= 0), signed.filter(({ step }) => step < 0)];

  return staves.flatMap(outsideIn).map(({ step, signs }) => {
    const bottom = spacesAboveMiddleC(step) - signs.below;
    const top = spacesAboveMiddleC(step) + signs.above + GAP_ABOVE_SIGN;
    let right = -GAP_BEFORE_HEAD;
    for (const box of taken) {
      if (box.right + GAP_BESIDE_SIGN <= right - signs.width) break;
      if (box.bottom < top && box.top > bottom) right = Math.min(right, box.left - GAP_BESIDE_SIGN);
    }
    const nearer = taken.filter((box) => box.right > right).length;
    taken.splice(nearer, 0, { left: right - signs.width, right, bottom, top });
    return { step, x: right - signs.width, signs };
  });
}

/** In whole notes. */
export function layOutChord(notes: SpelledNote[]): Marks {
  const ascending = [...notes].sort((a, b) => a.hz - b.hz);
  const places = placeInChord(ascending.map(({ written }) => written));
  const chord: Marks = { places, heads: [], ledgers: [], signs: [], width: 0 };
  for (const stack of intoStacks(places)) {
    const heads = placeHeads(stack);
    const ledgers = placeLedgers(heads);
    const signs = placeSigns(stack);
    const start = chord.width === 0 ? 0 : chord.width + GAP_BETWEEN_STACKS;
    const shift = start - Math.min(0, ...signs.map(({ x }) => x));
    for (const mark of [...heads, ...ledgers, ...signs]) mark.x += shift;
    chord.heads.push(...heads);
    chord.ledgers.push(...ledgers);
    chord.signs.push(...signs);
    chord.width = Math.max(...heads.map(({ x }) => x)) + HEAD_WIDTH;
  }
  return chord;
}

export function layOutNote(place: StaffPlace, head: Notehead): Marks {
  const { pitch, step, showsSign } = place;
  const signs = signsOf(pitch);
  const x = showsSign ? signs.width + GAP_BEFORE_HEAD : 0;
  return {
    places: [place],
    heads: [{ step, x }],
    ledgers: ledgerSteps(step).map((ledger) => ({ step: ledger, x })),
    signs: showsSign ? [{ step, x: 0, signs }] : [],
    width: x + HEAD_WIDTHS[head],
  };
}
