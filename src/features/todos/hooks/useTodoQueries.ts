import {
  hasAlertsFrom,
  listDayTodos,
  listOpenTodosBefore,
  listTodoDays,
  type TodoDay,
  type TodoWithWaypoint,
} from '../../../database/repositories/todoItems';
import { todoItems } from '../../../database/schema/todoItems';
import { waypoints } from '../../../database/schema/waypoints';
import { useToday } from '../../../hooks/useClock';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import type { IsoDate } from '../../../utils/dates';

export function useTodoDays(tripId: string): TodoDay[] {
  return useDatabaseQuery({
    queryKey: ['todoDays', tripId],
    tables: [todoItems],
    read: database => listTodoDays(database, tripId),
  });
}

export function useDayTodos(tripId: string, date: IsoDate): TodoWithWaypoint[] {
  return useDatabaseQuery({
    queryKey: ['dayTodos', tripId, date],
    tables: [todoItems, waypoints],
    read: database => listDayTodos(database, tripId, date),
  });
}

export function useOverdueTodos(tripId: string): TodoWithWaypoint[] {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['overdueTodos', tripId, today],
    tables: [todoItems, waypoints],
    read: database => listOpenTodosBefore(database, tripId, today),
  });
}

export function useHasUpcomingAlerts(tripId: string): boolean {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['hasUpcomingAlerts', tripId, today],
    tables: [todoItems],
    read: database => hasAlertsFrom(database, tripId, today),
  });
}
