import { createEmitter, type Emitter } from './createEmitter';

/** Returns an emitter that holds its events while it has no listener, for the next one. */
export function createBufferedEmitter<Event>(): Emitter<Event> {
  const emitter = createEmitter<Event>();
  const bufferedEvents: Event[] = [];
  let listenerCount = 0;

  return {
    subscribe(listener) {
      const removeListener = emitter.subscribe(listener);
      listenerCount += 1;
      bufferedEvents.splice(0).forEach(event => listener(event));
      return () => {
        removeListener();
        listenerCount -= 1;
      };
    },
    emit(event) {
      if (listenerCount === 0) {
        bufferedEvents.push(event);
      } else {
        emitter.emit(event);
      }
    },
  };
}
