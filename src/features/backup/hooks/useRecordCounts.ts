import { countTripRecords, type RecordCounts } from '../../../database/repositories/tripRecords';
import { TRIP_TABLES } from '../../../database/tripTables';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';

export function useRecordCounts(tripId: string): RecordCounts {
  return useDatabaseQuery({
    queryKey: ['recordCounts', tripId],
    tables: TRIP_TABLES,
    read: database => countTripRecords(database, tripId),
  });
}
