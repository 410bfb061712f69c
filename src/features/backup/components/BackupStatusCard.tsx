import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import type { AccountBackup } from '../../../database/schema/accountBackups';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { createStyles } from '../../../theme/createStyles';
import { radii, spacing } from '../../../theme/tokens';
import { useBackupFormatters } from '../hooks/useBackupFormatters';
import { BACKUP_NOTICES } from '../utils/backupNotices';
import type { BackupStatus, MediaProgress } from '../utils/backupStatus';

export type BackupUsage = Pick<AccountBackup, 'lastSuccessAt' | 'usedBytes' | 'quotaBytes'>;

interface BackupStatusCardProps {
  status: BackupStatus;
  mediaProgress: MediaProgress;
  usage: BackupUsage | null;
  action: ButtonProps | undefined;
}

function UploadProgress({ uploadedCount, totalCount }: MediaProgress): ReactNode {
  const styles = useStyles();
  const { formatCount, formatNumber } = useFormatters();
  return (
    <View style={styles.progress}>
      <ProgressBar label="Photos backed up" fraction={uploadedCount / totalCount} />
      <Text variant="caption" color="label">
        {formatNumber(uploadedCount)} of {formatCount(totalCount, 'photo')}
      </Text>
    </View>
  );
}

function UsageFigures({ lastSuccessAt, usedBytes, quotaBytes }: BackupUsage): ReactNode {
  const styles = useStyles();
  const { formatSize, formatTimestamp } = useBackupFormatters();
  const isRow = !useHasLargeText();
  return (
    <View style={[styles.usage, isRow && styles.usageRow]}>
      <View accessible style={[styles.figure, isRow && styles.firstColumn]}>
        <Text variant="caption" color="muted">
          Last backup
        </Text>
        <Text variant="bodyStrong">
          {lastSuccessAt === null ? 'Not yet' : formatTimestamp(lastSuccessAt)}
        </Text>
      </View>
      {usedBytes !== null && quotaBytes !== null && (
        <View accessible style={[styles.figure, isRow && styles.secondColumn]}>
          <Text variant="caption" color="muted">
            Storage
          </Text>
          <Text variant="bodyStrong">
            {formatSize(usedBytes)} of {formatSize(quotaBytes)}
          </Text>
        </View>
      )}
    </View>
  );
}

export function BackupStatusCard({
  status,
  mediaProgress,
  usage,
  action,
}: BackupStatusCardProps): ReactNode {
  const styles = useStyles();
  const { icon, tone, title, message } = BACKUP_NOTICES[status];
  const isRow = !useHasLargeText();

  return (
    <Card style={styles.card}>
      <View style={[styles.header, isRow && styles.headerRow]}>
        <IconTile icon={icon} tone={tone} size={56} />
        <View accessible aria-live="polite" style={[styles.text, isRow && styles.textInRow]}>
          <Text variant="subheading">{title}</Text>
          <Text variant="detail" color="muted">
            {message}
          </Text>
        </View>
      </View>
      {status === 'running' && mediaProgress.totalCount > 0 && (
        <UploadProgress {...mediaProgress} />
      )}
      {action && <Button size="small" {...action} />}
      {usage && <UsageFigures {...usage} />}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.lg, borderRadius: radii.xl },
  header: { columnGap: spacing.lg, rowGap: spacing.sm },
  headerRow: { flexDirection: 'row', alignItems: 'center' },
  text: { gap: spacing.xxs },
  textInRow: { flex: 1 },
  progress: { gap: spacing.sm },
  usage: {
    rowGap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  usageRow: { flexDirection: 'row' },
  figure: { gap: spacing.xs },
  firstColumn: { flex: 1 },
  secondColumn: {
    flex: 1,
    paddingLeft: spacing.lg,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
