export const scenes = [
  { name: 'home', path: '/' },
  { name: 'broken-link', path: '/no-such-screen' },
];
