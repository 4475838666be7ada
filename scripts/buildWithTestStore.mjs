import { exportApp } from './expo.mjs';

exportApp('.scratch/with-test-store', { platform: 'web', testStore: true });
