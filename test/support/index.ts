export * from './api';
export * from './business';
export * from './clock';
export * from './members';
export * from './phones';
export * from './server';
export * from './staffSocket';
export * from './waitUntil';
