import { createReadStream } from 'node:fs';
import { BadFile } from './entry';

const NEWLINE = 0x0a;

/** A line with its ending, or as much of a long one as was read at once. */
export interface Piece {
  text: string;
  line: number;
}

/** The file's text, a chunk at a time. It is decoded by line, so that a fault can name its line. */
export async function* readText(
  path: string,
  encoding: string,
  onRead?: (bytes: number) => void,
): AsyncGenerator<Piece[]> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  let line = 1;

  function decode(bytes?: Uint8Array): Piece {
    try {
      return { text: decoder.decode(bytes, { stream: bytes !== undefined }), line };
    } catch {
      throw new BadFile(
        decoder.encoding === 'utf-8'
          ? 'the text is not UTF-8. If it is Shift_JIS, add --encoding shift_jis'
          : `the text is not ${decoder.encoding}. If it is UTF-8, leave out --encoding`,
        line,
      );
    }
  }

  const file = createReadStream(path);
  for await (const chunk of file as AsyncIterable<Buffer>) {
    const pieces: Piece[] = [];
    for (let start = 0; start < chunk.length;) {
      const end = chunk.indexOf(NEWLINE, start) + 1 || chunk.length;
      pieces.push(decode(chunk.subarray(start, end)));
      if (chunk[end - 1] === NEWLINE) line++;
      start = end;
    }
    onRead?.(file.bytesRead);
    yield pieces;
  }
  yield [decode()];
}

export function joinPieces(pieces: readonly Piece[]): string {
  return pieces.map(({ text }) => text).join('');
}
