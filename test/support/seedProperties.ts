import { configureGlobal } from 'fast-check';

// A fixed seed makes a failure repeat on every machine. Set SEED to explore others.
configureGlobal({ seed: Number(process.env.SEED ?? 7654321), numRuns: 300 });
