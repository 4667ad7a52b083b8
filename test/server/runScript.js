import { execFile } from 'node:child_process';

/** Runs one of the root's npm scripts as a person would, and gives `{ status, stdout, stderr }`. */
export const runScript = (name, args, variables) =>
  new Promise((resolve) => {
    const options = {
      cwd: new URL('../..', import.meta.url),
      env: { ...process.env, ...variables },
    };
    execFile('npm', ['run', '--silent', name, '--', ...args], options, (error, stdout, stderr) =>
      resolve({ status: error ? error.code : 0, stdout, stderr }),
    );
  });
