import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

// A packed tarball has no lock file.
const hasLock = existsSync('package-lock.json');
const STAMP = 'node_modules/.installed-from';
const wanted = () =>
  createHash('sha256')
    .update(readFileSync(existsSync('package-lock.json') ? 'package-lock.json' : 'package.json'))
    .digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== wanted()) {
  const command = hasLock && !existsSync('node_modules') ? 'ci' : 'install';
  execSync(`npm ${command} --include=dev --no-audit --no-fund`, { stdio: 'inherit' });
  writeFileSync(STAMP, wanted());
}
