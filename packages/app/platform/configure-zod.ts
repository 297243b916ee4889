import * as z from "zod";

// Before any schema is built. Otherwise zod compiles its parsers with `new Function`, which is slow
// on Hermes and which the web build's content security policy forbids.
z.config({ jitless: true });
