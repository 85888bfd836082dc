import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20_260_302, numRuns: 200 });
