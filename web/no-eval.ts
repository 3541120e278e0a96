import * as z from 'zod';

// The server's content policy forbids `eval`, which zod would otherwise try.
z.config({ jitless: true });
