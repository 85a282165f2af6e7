import { z } from "zod";

// The web build's content policy forbids the generated code that zod would otherwise try.
z.config({ jitless: true });
