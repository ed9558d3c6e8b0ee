import { act, fireEvent, screen } from 'expo-router/testing-library';
import * as fc from 'fast-check';
import { TextInput } from 'react-native';
import { MODULES } from '@/src/data/modules';
import { createStore } from '@/src/services/storage/store';
import { followLink, goBack, leaveApp, settle, tap } from '../actions';
import { launch } from '../launch';
import { stack } from '../navigation';

const SEED = 1;
const STEPS = 60;
const TEXTS = ['7', '133,5', '401', '7/8', '5:4', 'Bb2', '', 'x'];

/** Gives a function that picks one of some choices, the same way at each run. */
function seededPicker() {
  const draws = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: 3 * STEPS });
  return (choices) => choices[draws.pop() % choices.length];
}

function movesOf({ audio }, pick) {
  const tapAnything = () => tap(pick(screen.getAllByRole(/^(button|radio)$/)));
  function typeAnything() {
    const box = screen.UNSAFE_queryAllByType(TextInput).at(-1);
    if (box) fireEvent.changeText(box, pick(TEXTS));
  }
  function followAnyLink() {
    const { id, guide } = pick(MODULES);
    return followLink(`/${id}?${new URLSearchParams(guide.example.params)}`);
  }
  const back = () => stack().length > 1 && goBack();
  const interrupt = () => act(audio.interrupt);
  return [...Array(9).fill(tapAnything), typeAnything, followAnyLink, back, interrupt, leaveApp];
}

it.each(['ipad', 'iphone'])(
  'stays whole on an %s through random taps, links and interruptions',
  async (device) => {
    const errors = jest.spyOn(console, 'error');
    const app = await launch('/', { device });
    const pick = seededPicker();
    const moves = movesOf(app, pick);
    for (let step = 0; step < STEPS; step += 1) {
      await pick(moves)();
      await settle(20);
      expect(stack()).toEqual([...new Set(stack())]);
    }

    const reopened = createStore(app.storage);
    await reopened.load();
    const inputsIn = (store) => MODULES.map(({ inputs }) => store.get(inputs));
    expect(inputsIn(reopened)).toEqual(inputsIn(app.store));
    expect(errors).not.toHaveBeenCalled();
  },
);
