import FFT from 'fft.js';

/** A transform's tables cost more to make than to use, so each is made once for each size. */
export function oncePerSize<T>(create: (size: number) => T): (size: number) => T {
  const made = new Map<number, T>();
  return (size) => {
    const value = made.get(size) ?? create(size);
    made.set(size, value);
    return value;
  };
}

export const fftOf = oncePerSize((size) => new FFT(size));
