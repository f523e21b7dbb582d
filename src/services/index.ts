export type * from './HealthStore';
export type * from './Notifier';
export type * from './Services';
export type * from './WatchLink';
