import { useClockValue, useToday } from '../../../hooks/useClock';
import { useFormatters } from '../../../hooks/useFormatters';
import { getWallClockTime } from '../../../utils/timeZones';
import { BYTES_PER_MEGABYTE } from '../../../utils/units';

const MEGABYTES_PER_GIGABYTE = 1024;

interface BackupFormatters {
  /** "0.1 MB", "240 MB", "1.2 GB". */
  formatSize(sizeBytes: number): string;
  /** "Today, 09:41", or the date of an earlier day. */
  formatTimestamp(timestamp: number): string;
}

export function useBackupFormatters(): BackupFormatters {
  const { formatDate, formatNumber, formatTime } = useFormatters();
  const timeZone = useClockValue(clock => clock.getTimeZone());
  const today = useToday();

  return {
    formatSize(sizeBytes) {
      // Rounding up keeps a small backup from reading "0 MB".
      const megabytes = Math.ceil((sizeBytes / BYTES_PER_MEGABYTE) * 10) / 10;
      return megabytes < MEGABYTES_PER_GIGABYTE
        ? `${formatNumber(megabytes, megabytes < 10 ? 1 : 0)} MB`
        : `${formatNumber(megabytes / MEGABYTES_PER_GIGABYTE, 1)} GB`;
    },
    formatTimestamp(timestamp) {
      const { date, time } = getWallClockTime(timestamp, timeZone);
      return date === today ? `Today, ${formatTime(time)}` : formatDate(date, 'shortWithYear');
    },
  };
}
