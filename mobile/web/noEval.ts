import { config } from 'zod';

// The page's security policy forbids eval, which zod would try as each schema is declared.
config({ jitless: true });
