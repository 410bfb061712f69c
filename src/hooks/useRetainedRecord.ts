import { useState } from 'react';

/**
 * Returns `record` or, once it has been deleted, its last value. A screen stays mounted during
 * its closing transition and must still render.
 */
export function useRetainedRecord<Value>(record: Value | null, description: string): Value {
  const [lastRecord, setLastRecord] = useState(record);
  if (record !== null && record !== lastRecord) {
    setLastRecord(record);
  }

  const retainedRecord = record ?? lastRecord;
  if (retainedRecord === null) {
    throw new Error(`${description} does not exist`);
  }
  return retainedRecord;
}
