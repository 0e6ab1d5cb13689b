import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { UnitStorage } from './unit-storage';

/** Storage in a JSON file, which outlives the process. */
export class FileUnitStorage extends UnitStorage {
  readonly #filePath: string;

  constructor(filePath: string) {
    super(existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : {});
    this.#filePath = filePath;
  }

  protected override persistChange(): void {
    // The rename is atomic, so a crash leaves either the old content or the new.
    const temporaryPath = `${this.#filePath}.tmp`;
    mkdirSync(dirname(temporaryPath), { recursive: true });
    writeFileSync(temporaryPath, JSON.stringify(this.getSnapshot()), { flush: true });
    renameSync(temporaryPath, this.#filePath);
  }
}
