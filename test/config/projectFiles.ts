import {readFileSync} from 'node:fs';
import {join} from 'node:path';

export function resolveProjectPath(relativePath) {
  return join(__dirname, '../..', relativePath);
}

export function readProjectFile(relativePath) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}
