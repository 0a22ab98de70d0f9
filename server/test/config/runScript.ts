import { execFile } from 'node:child_process';

/** Runs a TypeScript entry point of the server in a child process that has only the given environment. */
export function runScript(scriptPath, scriptArguments, environment) {
  const options = { cwd: new URL('../..', import.meta.url), env: environment };
  return new Promise((resolve) => {
    execFile(process.execPath, ['--import', 'tsx', scriptPath, ...scriptArguments], options, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}
