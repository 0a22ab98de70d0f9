import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Returns the `key` and `cert` of a self-signed certificate, in PEM. `subjectAltName` is such as "IP:127.0.0.1". */
export function createCertificate(subjectAltName) {
  const directory = mkdtempSync(path.join(tmpdir(), 'rampa-certificate-'));
  const keyFile = path.join(directory, 'key.pem');
  const keyArguments = ['-newkey', 'rsa:2048', '-nodes', '-keyout', keyFile];
  const nameArguments = ['-subj', '/CN=Rampa test', '-addext', `subjectAltName=${subjectAltName}`];
  const cert = execFileSync('openssl', ['req', '-x509', ...keyArguments, ...nameArguments], {
    encoding: 'utf8',
    stdio: 'pipe',
  });
  const key = readFileSync(keyFile, 'utf8');
  rmSync(directory, { recursive: true });
  return { key, cert };
}
