import { useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { TodoWithWaypoint } from '../../../database/repositories/todoItems';
import type { Trip } from '../../../database/schema/trips';
import { useServices } from '../../../services/ServicesContext';
import type { IsoDate } from '../../../utils/dates';
import { TodoDetailsSheet } from '../components/TodoDetailsSheet';
import { TodoFormSheet } from '../components/TodoFormSheet';
import {
  createFormValues,
  convertToTodoFormValues,
  convertToTodoFields,
  type TodoFormValues,
} from '../utils/todoForm';
import { useAddTodos, useDeleteTodo, useUpdateTodo } from './useTodoMutations';

interface TodoSheetsOptions {
  trip: Trip;
  isReadOnly: boolean;
  onSaved(dayDate: IsoDate): void;
}

interface TodoSheets {
  openNewTodo(dayDate: IsoDate): void;
  /** Keeps its identity across renders. */
  openTodo(todo: TodoWithWaypoint): void;
  /** Render this. */
  sheets: ReactNode;
}

interface OpenSheet {
  todoId: string;
  /** Null for a new to-do. */
  todo: TodoWithWaypoint | null;
  initialValues: TodoFormValues;
  /** Fixed on opening, so that a subscription that expires during an edit drops no typed text. */
  wasReadOnly: boolean;
}

/** The sheets form a stack, so that a tapped alert does not discard a form that is being edited. */
export function useTodoSheets({ trip, isReadOnly, onSaved }: TodoSheetsOptions): TodoSheets {
  const { createId } = useServices();
  const addTodos = useAddTodos(trip.id);
  const updateTodo = useUpdateTodo();
  const deleteTodo = useDeleteTodo();
  const [openSheets, setOpenSheets] = useState<OpenSheet[]>([]);

  function pushSheet(sheet: Omit<OpenSheet, 'wasReadOnly'>): void {
    setOpenSheets(sheets =>
      sheets.some(({ todo }) => todo?.id === sheet.todo?.id)
        ? sheets
        : [...sheets, { ...sheet, wasReadOnly: isReadOnly }],
    );
  }

  function renderSheet({ todoId, todo, initialValues, wasReadOnly }: OpenSheet): ReactNode {
    function closeSheet(): void {
      setOpenSheets(sheets => sheets.filter(sheet => sheet.todoId !== todoId));
    }

    function saveTodo(values: TodoFormValues): void {
      function handleSaved(): void {
        closeSheet();
        onSaved(values.dayDate);
      }
      if (todo) {
        updateTodo({ todo, changes: convertToTodoFields(values) }, handleSaved);
      } else {
        addTodos({ todoId, values }, handleSaved);
      }
    }

    if (todo && wasReadOnly && isReadOnly) {
      return (
        <TodoDetailsSheet
          key={todoId}
          trip={trip}
          todo={todo}
          onDelete={() => deleteTodo(todo, closeSheet)}
          onClose={closeSheet}
        />
      );
    }
    return (
      <TodoFormSheet
        key={todoId}
        trip={trip}
        initialValues={initialValues}
        onSave={saveTodo}
        onDelete={todo ? () => deleteTodo(todo, closeSheet) : undefined}
        onClose={closeSheet}
      />
    );
  }

  return {
    openNewTodo: dayDate =>
      pushSheet({ todoId: createId(), todo: null, initialValues: createFormValues(dayDate) }),
    openTodo: useLatestCallback((todo: TodoWithWaypoint) =>
      pushSheet({ todoId: todo.id, todo, initialValues: convertToTodoFormValues(todo) }),
    ),
    sheets: openSheets.map(renderSheet),
  };
}
