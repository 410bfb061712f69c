import type { TodoServices } from '../todoServices';
import type { CoreServices } from '../services';

export function createTodoServices(_core: CoreServices): TodoServices {
  return {};
}
