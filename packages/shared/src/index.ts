// Types and rules that the app, the server and the modules agree on.

export * from './account';
export * from './alert';
export * from './api';
export * from './binding';
export * from './campus';
export * from './clock';
export * from './command';
export * from './gateway';
export * from './geo';
export * from './geofence';
export * from './text';
export * from './trip';
export * from './vehicle';
