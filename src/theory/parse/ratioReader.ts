/** A place in a ratio expression's tokens. */
export interface TokenReader {
  tokens: string[];
  position: number;
}

/** Thrown to unwind the parser, which turns it into its result. */
export class Refusal {
  constructor(
    readonly message: string,
    readonly unfinished = false,
  ) {}
}

export function peek({ tokens, position }: TokenReader): string | undefined {
  return tokens[position];
}

export function take(reader: TokenReader, token: string): boolean {
  const isNext = peek(reader) === token;
  if (isNext) reader.position += 1;
  return isNext;
}

export function isNumber(token: string): boolean {
  return /^[\d.,]/.test(token);
}

/** Why the next token can't stand where it does. */
export function unexpected(reader: TokenReader): Refusal {
  const token = peek(reader);
  const previous = reader.tokens[reader.position - 1];
  if (token === undefined) {
    return new Refusal(
      previous ? `A number must follow ${previous}` : 'Type a ratio, such as 3/2.',
      true,
    );
  }
  if (token === '+') return new Refusal('To add intervals, multiply them with ×.');
  if (token === '-') return new Refusal('A minus is for powers. To go down, use ÷.');
  if (isNumber(token)) return new Refusal('Put × or ÷ between ratios.');
  return new Refusal(`A number must come before ${token}`);
}

export function takeNumber(reader: TokenReader): string {
  const token = peek(reader);
  if (token === undefined || !isNumber(token)) throw unexpected(reader);
  reader.position += 1;
  return token;
}

export function closeBracket(reader: TokenReader): void {
  if (peek(reader) === undefined) throw new Refusal('A bracket is not closed.', true);
  if (!take(reader, ')')) throw unexpected(reader);
}
