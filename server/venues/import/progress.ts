import type { Step } from './importFile';

export interface Progress {
  show(step: Step, share?: number): void;
  clear(): void;
}

/** One line that a terminal rewrites. A log gets a new line every few seconds instead. */
export function progressOf(path: string, output: NodeJS.WriteStream): Progress {
  const intervalMs = output.isTTY ? 100 : 5000;
  let shown = { step: '', at: 0 };

  function clear(): void {
    if (!output.isTTY) return;
    output.cursorTo(0);
    output.clearLine(0);
  }

  function show(step: Step, share?: number): void {
    if (step === shown.step && performance.now() - shown.at < intervalMs) return;
    shown = { step, at: performance.now() };
    clear();
    const percent = share === undefined ? '' : ` ${Math.floor(share * 100)}%`;
    output.write(`${path}: ${step}${percent}${output.isTTY ? '' : '\n'}`);
  }

  return { show, clear };
}
