import { z } from 'zod';

// zod compiles object schemas with `new Function`, which is slow on Hermes. Import `z` from here,
// so that the setting precedes every schema.
z.config({ jitless: true });

export { z };
