import type { LinkParams } from './link';

/** A module's help sheet. */
export interface Guide {
  answers: string;
  formula: string;
  tips: string[];
  example: { text: string; params: LinkParams };
}
