import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { Clock } from '../../functions/src/common/Clock';

/** Real time plus an offset. The offset is in a file because emulator workers are separate processes. */
export class OffsetClock implements Clock {
  constructor(readonly offsetFile: string) {}

  getTime(): number {
    return Date.now() + (existsSync(this.offsetFile) ? Number(readFileSync(this.offsetFile, 'utf8')) : 0);
  }

  setTime(epochMs: number): void {
    // Renaming is atomic, so a concurrent reader never sees an empty file.
    writeFileSync(`${this.offsetFile}.tmp`, String(epochMs - Date.now()));
    renameSync(`${this.offsetFile}.tmp`, this.offsetFile);
  }
}
