import { act, screen } from 'expo-router/testing-library';
import { settle } from './actions';

const listenForLinks = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');

/** As iOS delivers a link from another app, which takes another path than the router's own. */
export async function receiveLink(url) {
  const [, onLink] = listenForLinks.mock.lastCall;
  await act(() => onLink({ url }));
  await settle();
}

/** The routes that are open, from Home up, by their short names. */
export function stack() {
  const [root] = screen.getRouterState().routes;
  return root.state.routes.map(({ name }) => name.replace(/\(\w+\)\/|\/index|\/\[\w+\]/g, ''));
}
