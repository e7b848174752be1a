import * as z from "@taptrail/protocol/zod";

// zod compiles parsers with `new Function`, which the web CSP forbids and Hermes runs slowly.
z.config({ jitless: true });
