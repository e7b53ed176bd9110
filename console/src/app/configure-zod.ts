import * as z from 'zod';

// zod otherwise compiles schemas with `new Function`, which the content policy forbids.
z.config({ jitless: true });
