import { getManyValues, isMany, none } from 'stream-chain/defs.js';
import { Assembler } from 'stream-json/assembler.js';
import { jsonParser, type Token } from 'stream-json/parser.js';
import { BadFile } from './entry';
import type { Piece } from './text';

const RECORD_SEPARATOR = '\u001e';
const LISTS = ['elements', 'features'];
const MAX_DEPTH = 64;
const MAX_STRING = 1_000_000;

/** Whether a whole JSON value is the wrapper of a list whose members have been read. */
function isCollection(value: unknown, line: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  // Overpass answers 200 with what it had found when it ran out of time or memory.
  if ('remark' in value && /error/i.test(String(value.remark))) {
    throw new BadFile(`Overpass did not finish this export ("${String(value.remark)}")`, line);
  }
  return Array.isArray(value) || LISTS.some((key) => Array.isArray(Reflect.get(value, key)));
}

interface JsonValue {
  value: unknown;
  /** Where it ends. */
  line: number;
}

/** The features or elements of a collection or a sequence, a few at a time. */
export async function* readJsonValues(text: AsyncIterable<Piece[]>): AsyncGenerator<JsonValue[]> {
  const tokenize = jsonParser({
    jsonStreaming: true,
    streamValues: false,
    maxDepth: MAX_DEPTH,
    maxPackedLength: MAX_STRING,
  });
  const assembler = new Assembler();
  let line = 1;

  function tokensOf(input: string | typeof none): Token[] {
    try {
      // `none` is how a stream-chain stage is told of the end, which its type leaves out.
      const tokens = tokenize(input as string);
      return isMany(tokens) ? getManyValues(tokens) : [];
    } catch (error) {
      const cause = error instanceof Error ? error.message.replace(/^.*?: /, '') : String(error);
      throw new BadFile(
        input === none ? 'the JSON stops short of its end' : `this is not valid JSON (${cause})`,
        line,
      );
    }
  }

  function* valuesIn(input: string | typeof none): Generator<JsonValue> {
    for (const token of tokensOf(input)) {
      const { current, done, depth } = assembler.consume(token);
      if (done) {
        if (!isCollection(current, line)) yield { value: current, line };
      } else if (token.name === 'endObject' && Array.isArray(current)) {
        const isListed = depth === 1 || (depth === 2 && LISTS.includes(String(assembler.path[0])));
        if (isListed) yield { value: current.pop(), line };
      }
    }
  }

  for await (const pieces of text) {
    yield pieces.flatMap((piece) => {
      if (piece.text) line = piece.line;
      return [...valuesIn(piece.text.replaceAll(RECORD_SEPARATOR, ' '))];
    });
  }
  yield [...valuesIn(none)];
}
