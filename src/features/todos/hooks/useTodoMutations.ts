import { showToast, showUndoToast } from '../../../components/common/toasts';
import {
  deleteTodos,
  findTodo,
  insertTodos,
  restoreTodo,
  updateTodo,
} from '../../../database/repositories/todoItems';
import { findTrip } from '../../../database/repositories/trips';
import { todoItems, type TodoItem } from '../../../database/schema/todoItems';
import { useDatabaseMutation, type DatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useServices } from '../../../services/ServicesContext';
import { UserFacingError } from '../../../utils/UserFacingError';
import { useLimitedMutation } from '../../subscription/hooks/useLimitedMutation';
import { listDates } from '../utils/todoDays';
import {
  getRepeatRange,
  hasPastAlert,
  convertToTodoFields,
  type TodoFormValues,
} from '../utils/todoForm';
import { useRequestAlertPermission } from './useAlertPermission';

interface TodoAddition {
  /** The id of the first day's to-do. Submitting it again, as a double tap does, adds nothing. */
  todoId: string;
  values: TodoFormValues;
}

interface TodoUpdate {
  todo: TodoItem;
  changes: Partial<TodoItem>;
}

/** Returns a function that warns when every alert of `todos` is past, or asks for permission. */
function useAlertFeedback(): (todos: readonly TodoItem[]) => void {
  const { clock } = useServices();
  const requestPermission = useRequestAlertPermission();

  return todos => {
    if (todos.every(todo => hasPastAlert(todo, clock))) {
      showToast({ type: 'warning', message: 'That time has passed, so no alert was set.' });
    } else {
      requestPermission();
    }
  };
}

/** Adds a to-do to one day or, with Undo, to each day of a range. */
export function useAddTodos(tripId: string): DatabaseMutation<TodoAddition, TodoItem[]> {
  const { clock, createId } = useServices();
  const showAlertFeedback = useAlertFeedback();
  const undoAddition = useDatabaseMutation({
    operation: 'undoAddTodos',
    tables: [todoItems],
    write: deleteTodos,
  });

  return useLimitedMutation({
    operation: 'addTodos',
    tables: [todoItems],
    write(transaction, { todoId, values }: TodoAddition, guard) {
      guard.assertTripEditable(tripId);
      if (findTodo(transaction, todoId)) {
        return [];
      }
      const todos = listDates(getRepeatRange(values)).map((dayDate, index) => ({
        ...convertToTodoFields(values),
        id: index === 0 ? todoId : createId(),
        tripId,
        dayDate,
        updatedAt: clock.getNow(),
      }));
      insertTodos(transaction, todos);
      return todos;
    },
    onWritten(todos) {
      if (todos.some(todo => todo.alertEnabled)) {
        showAlertFeedback(todos);
      }
      if (todos.length > 1) {
        showUndoToast(`Added to ${todos.length} days`, () =>
          undoAddition(todos.map(({ id }) => id)),
        );
      }
    },
  });
}

export function useUpdateTodo(): DatabaseMutation<TodoUpdate> {
  const { clock } = useServices();
  const showAlertFeedback = useAlertFeedback();

  return useLimitedMutation({
    operation: 'updateTodo',
    tables: [todoItems],
    write(transaction, { todo, changes }: TodoUpdate, guard) {
      guard.assertTripEditable(todo.tripId);
      updateTodo(transaction, todo.id, { ...changes, updatedAt: clock.getNow() });
    },
    onWritten(_result, { todo, changes }) {
      const updatedTodo = { ...todo, ...changes };
      const isMoved = updatedTodo.dayDate !== todo.dayDate || updatedTodo.time !== todo.time;
      if (updatedTodo.alertEnabled && (isMoved || !todo.alertEnabled)) {
        showAlertFeedback([updatedTodo]);
      }
    },
  });
}

/** Deletes at once and offers Undo. Both work in a read-only trip. */
export function useDeleteTodo(): DatabaseMutation<TodoItem> {
  const undoDeletion = useDatabaseMutation({
    operation: 'undoDeleteTodo',
    tables: [todoItems],
    write(transaction, todo: TodoItem) {
      if (!findTrip(transaction, todo.tripId)) {
        throw new UserFacingError('That to-do’s trip has been deleted.');
      }
      restoreTodo(transaction, todo);
    },
  });

  return useDatabaseMutation({
    operation: 'deleteTodo',
    tables: [todoItems],
    write: (transaction, todo: TodoItem) => deleteTodos(transaction, [todo.id]),
    onWritten: (_result, todo) => showUndoToast(`${todo.title} deleted`, () => undoDeletion(todo)),
  });
}
