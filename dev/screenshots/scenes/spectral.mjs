export const scenes = [
  { name: 'spectral', path: '/spectral' },
  { name: 'spectral-largest', path: '/spectral?tones=27.5,Db4-13.7,1234.56,1240,9876.54,19999.99' },
  { name: 'spectral-selected', path: '/spectral?tones=D4,F4&chord=selected&selected=a,b,b-a' },
  { name: 'spectral-no-fundamental', path: '/spectral?tones=100,106' },
];
