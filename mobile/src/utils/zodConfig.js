import * as z from 'zod';

// By default zod compiles schemas with `new Function`, which violates the web build's Content-Security-Policy.
// This must run before any schema is defined.
z.config({ jitless: true });
