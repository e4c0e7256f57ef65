import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {text as readText} from 'node:stream/consumers';

export interface ServerProcess {
  url: string;
  /** Sends SIGTERM and resolves with the exit code. */
  stop(): Promise<number | null>;
}

/** Runs `entryPath` on a free port. Rejects with its stderr if it exits first. */
export function startServerProcess(
  entryPath: string,
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: {...environment, PORT: '0'},
  });
  const stderr = readText(child.stderr);
  const exitCode = once(child, 'close').then(([code]) => code);

  function stop() {
    child.kill('SIGTERM');
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    createInterface({input: child.stdout}).on('line', line => {
      const url = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (url !== undefined) {
        resolve({url, stop});
      }
    });
    void exitCode.then(async code =>
      reject(new Error(`${entryPath} exited with ${code}: ${await stderr}`)),
    );
  });
}
