import { Buffer } from 'buffer';

// The in-memory API reads and writes spreadsheets with the server's own code, which expects Node.
Object.assign(globalThis, { Buffer });
