/** The samples in one window of an analysis. */
export const FFT_SIZE = 4096;
/** The samples from one window to the next. */
export const HOP_SIZE = 512;
