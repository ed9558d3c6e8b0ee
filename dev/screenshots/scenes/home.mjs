export const scenes = [
  { name: 'home', path: '/', install: 'fresh' },
  { name: 'broken-link', path: '/no-such-screen' },
];
