import type { Unsubscribe } from '@/services';

interface Emitter<Event> {
  subscribe(handler: (event: Event) => void): Unsubscribe;
  emit(event: Event): void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const handlers = new Set<(event: Event) => void>();
  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emit: (event) => [...handlers].forEach((handler) => handler(event)),
  };
}
