import { configure } from 'arktype/config';

// Must run before arktype loads. The page's security policy forbids the code that it would generate.
configure({ jitless: true });
