import { cpSync } from 'node:fs';
import { exportApp } from './expo.mjs';

exportApp('dist');
// So that /call works on any static host, with no rewrite rule.
cpSync('dist/index.html', 'dist/call/index.html');
