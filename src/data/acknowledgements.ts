import texts from '@/assets/licenses.json';

export interface License {
  name: string;
  paragraphs: string[];
  /** What ships under it. */
  works: { name: string; notice: string }[];
}

export const LICENSES: License[] = [
  {
    name: 'SIL Open Font License 1.1',
    paragraphs: texts.ofl,
    works: [
      {
        name: 'Bravura',
        notice: '© 2019 Steinberg Media Technologies GmbH, with Reserved Font Name “Bravura”',
      },
      { name: 'JetBrains Mono', notice: '© 2020 The JetBrains Mono Project Authors' },
    ],
  },
  {
    name: 'GNU LGPL 2.1 or later',
    paragraphs: texts.lgpl,
    works: [
      {
        name: 'FFmpeg 8.0.1',
        notice:
          '© the FFmpeg developers. Sesqui links libavcodec, libavformat, libavutil and libswresample dynamically. Their source is at ffmpeg.org.',
      },
    ],
  },
  {
    name: 'MIT License',
    paragraphs: texts.mit,
    works: [
      { name: 'React, React Native and Hermes', notice: '© Meta Platforms, Inc. and affiliates' },
      { name: 'Expo and Expo Router', notice: '© 2015–present 650 Industries, Inc.' },
      {
        name: 'React Native Audio API, Gesture Handler, Reanimated, Screens and Worklets',
        notice: '© Software Mansion',
      },
      { name: 'React Native Skia', notice: '© 2021–present Shopify Inc.' },
      { name: 'React Native Async Storage', notice: '© 2015–present Facebook, Inc.' },
      { name: 'React Native Safe Area Context', notice: '© 2019 Th3rd Wave' },
      { name: 'React Native Slider', notice: '© React Native Community' },
      { name: 'React Native Toast Message', notice: '© 2019 Calin Tamas' },
      { name: 'Vector Icons and Ionicons', notice: '© 2015 Joel Arvidsson; © Ionic' },
      {
        name: 'fast-xml-builder, path-expression-matcher and xml-naming',
        notice: '© 2024–2026 Natural Intelligence',
      },
      { name: 'fft.js', notice: '© 2017 Fedor Indutny' },
      { name: 'Fraction.js', notice: '© 2025 Robert Eisele' },
      { name: 'midi-file', notice: '© 2016 Carter Thaxton' },
      { name: 'r8brain-free-src', notice: '© 2013–2025 Aleksey Vaneev' },
      { name: 'SDWebImage', notice: '© Olivier Poitrey' },
      { name: 'uuid', notice: '© 2010–2020 Robert Kieffer and other contributors' },
      { name: 'Zod', notice: '© 2025 Colin McDonnell' },
    ],
  },
  {
    name: 'BSD 3-Clause License',
    paragraphs: texts.bsd3,
    works: [
      { name: 'Skia, libwebp and glog', notice: '© Google Inc.' },
      {
        name: 'Opus, Ogg and Vorbis',
        notice: '© Xiph.Org Foundation, Skype Limited and contributors',
      },
      {
        name: 'Web Audio code from Chromium',
        notice: '© 2016 The Chromium Authors',
      },
    ],
  },
  {
    name: 'BSD 2-Clause License',
    paragraphs: texts.bsd2,
    works: [
      { name: 'Web Audio code from WebKit', notice: '© 2010 Google Inc.; © 2020 Apple Inc.' },
      { name: 'ConcurrentQueue', notice: '© 2013–2020 Cameron Desrochers' },
      { name: 'libavif and dav1d', notice: '© Joe Drago; © VideoLAN and dav1d authors' },
    ],
  },
  {
    name: 'FFTPACK License',
    paragraphs: texts.fftpack,
    works: [
      {
        name: 'PFFFT',
        notice: '© 2013 Julien Pommier; © 2004 the University Corporation for Atmospheric Research',
      },
    ],
  },
  {
    name: 'Apache License 2.0',
    paragraphs: texts.apache,
    works: [{ name: 'Folly', notice: '© Meta Platforms, Inc. and affiliates' }],
  },
];
