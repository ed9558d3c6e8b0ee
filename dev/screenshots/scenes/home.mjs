export const scenes = [{ name: 'home', path: '/', install: 'fresh' }];
