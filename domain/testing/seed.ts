import fc from 'fast-check';

// One seed makes a failure repeat; TEST_SEED explores other cases.
fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20270515) });
