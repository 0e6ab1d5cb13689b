import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from './run-expo';

export interface OutputFile {
  name: string;
  content: Buffer;
}

export function readOutputFiles(outputDirectory: string, extension = ''): OutputFile[] {
  return readdirSync(outputDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && entry.name.endsWith(extension))
    .map(({ name, parentPath }) => ({ name, content: readFileSync(path.join(parentPath, name)) }));
}

export function listFilesContaining(outputDirectory: string, text: string): string[] {
  return readOutputFiles(outputDirectory)
    .filter(({ content }) => content.includes(text))
    .map(({ name }) => name);
}

/** Lists the repository's own files that the source maps name. `sourceRoot` is what their paths are relative to. */
export function listBundledSources(outputDirectory: string, sourceRoot: string): string[] {
  return readOutputFiles(outputDirectory, '.map')
    .flatMap(({ content }): string[] => JSON.parse(content.toString()).sources)
    .map((source) => path.relative(REPOSITORY_DIRECTORY, path.join(sourceRoot, source)))
    .filter((source) => !source.includes('node_modules'));
}
