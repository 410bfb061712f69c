import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MapPin from 'lucide-react-native/icons/map-pin';
import Minus from 'lucide-react-native/icons/minus';
import Mountain from 'lucide-react-native/icons/mountain';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import NotepadText from 'lucide-react-native/icons/notepad-text';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { PAID_LEVELS, type LevelOffer, type PaidLevel } from '../../../services/billing';
import { createStyles } from '../../../theme/createStyles';
import {
  MAX_COMPACT_FONT_SCALE,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../../../theme/tokens';
import type { Limit } from '../../../utils/LimitError';
import { FREE_LIMITS, isLimitLifted } from '../utils/limits';
import { LEVEL_NAMES } from '../utils/subscriptionStatus';

const COLUMN_LEVELS = ['free', ...PAID_LEVELS] as const;

type ColumnLevel = (typeof COLUMN_LEVELS)[number];

interface Feature {
  limit: Limit;
  name: string;
  icon: LucideIcon;
  /** Absent when a level either has the feature or lacks it. */
  freeCount?: number;
}

const FEATURES: Feature[] = [
  {
    limit: 'activeTrips',
    name: 'Active trips',
    icon: Mountain,
    freeCount: FREE_LIMITS.activeTrips,
  },
  { limit: 'canvases', name: 'Canvases', icon: NotebookPen, freeCount: FREE_LIMITS.canvases },
  { limit: 'waypoints', name: 'Waypoints', icon: MapPin, freeCount: FREE_LIMITS.waypoints },
  { limit: 'linedPanels', name: 'Lined panels', icon: NotepadText },
  { limit: 'cloudBackup', name: 'Cloud backup', icon: CloudUpload },
];

function describeAllowance({ limit, freeCount }: Feature, level: ColumnLevel): string {
  const isLifted = isLimitLifted(level, limit);
  if (freeCount === undefined) {
    return isLifted ? 'Included' : 'Not included';
  }
  return isLifted ? 'No limit' : String(freeCount);
}

function describeFeature(feature: Feature): string {
  const allowances = COLUMN_LEVELS.map(
    level => `${LEVEL_NAMES[level]}: ${describeAllowance(feature, level)}`,
  );
  return [feature.name, ...allowances].join(', ');
}

/** Returns an empty string for a paid level whose offer has not loaded. */
function formatPrice(levels: readonly LevelOffer[], level: ColumnLevel): string {
  if (level === 'free') {
    return 'Always';
  }
  const offer = levels.find(candidate => candidate.level === level);
  if (!offer) {
    return '';
  }
  return offer.monthlyPrice === null ? 'Not on sale' : `${offer.monthlyPrice} /mo`;
}

/** The columns have fixed widths, so their text has a bounded scale. */
function CellText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} {...props} />;
}

interface AllowanceProps {
  feature: Feature;
  level: ColumnLevel;
  color: ColorName;
}

function Allowance({ feature, level, color }: AllowanceProps): ReactNode {
  const isLifted = isLimitLifted(level, feature.limit);
  if (feature.freeCount !== undefined) {
    return (
      <CellText variant={isLifted ? 'detailStrong' : 'detail'} color={isLifted ? color : 'label'}>
        {describeAllowance(feature, level)}
      </CellText>
    );
  }
  return isLifted ? (
    <Icon icon={Check} color={color} size={18} strokeWidth={2.5} />
  ) : (
    <Icon icon={Minus} color="controlOutline" size={16} />
  );
}

interface LevelTableProps {
  levels: readonly LevelOffer[];
  selectedLevel: PaidLevel;
  onSelect(level: PaidLevel): void;
}

export function LevelTable({ levels, selectedLevel, onSelect }: LevelTableProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const getColor = (level: ColumnLevel): ColorName =>
    level === selectedLevel ? 'primary' : 'text';

  // The radio buttons lie behind the rows, so a whole column is one target and rows can grow.
  return (
    <View>
      <View role="radiogroup" aria-label="Level" style={[StyleSheet.absoluteFill, styles.options]}>
        {PAID_LEVELS.map(level => (
          <Touchable
            key={level}
            role="radio"
            aria-label={LEVEL_NAMES[level]}
            aria-checked={level === selectedLevel}
            accessibilityHint={formatPrice(levels, level)}
            onPress={() => onSelect(level)}
            style={[styles.cell, level === selectedLevel && styles.selectedOption]}
          />
        ))}
      </View>
      <View aria-hidden style={styles.header}>
        {COLUMN_LEVELS.map(level => (
          <View key={level} style={[styles.cell, level === 'free' && styles.freeCell]}>
            <View
              style={[
                styles.radio,
                level === selectedLevel && styles.selectedRadio,
                level === 'free' && styles.hiddenRadio,
              ]}
            />
            <CellText variant="bodyStrong" color={getColor(level)}>
              {LEVEL_NAMES[level]}
            </CellText>
            <CellText variant="caption" color="label" style={styles.price}>
              {formatPrice(levels, level)}
            </CellText>
          </View>
        ))}
      </View>
      {FEATURES.map(feature => (
        <View
          key={feature.limit}
          accessible
          aria-label={describeFeature(feature)}
          style={styles.row}
        >
          <View style={styles.feature}>
            {!hasLargeText && <Icon icon={feature.icon} color="muted" size={18} />}
            <CellText variant="detail" align="left" style={styles.featureName}>
              {feature.name}
            </CellText>
          </View>
          {COLUMN_LEVELS.map(level => (
            <View
              key={level}
              style={[
                styles.cell,
                level === 'free' && styles.freeCell,
                styles.divider,
                level === selectedLevel && styles.hiddenDivider,
              ]}
            >
              <Allowance feature={feature} level={level} color={getColor(level)} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  options: { flexDirection: 'row', justifyContent: 'flex-end' },
  selectedOption: {
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    pointerEvents: 'none',
  },
  radio: {
    width: 18,
    height: 18,
    marginBottom: 6,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.controlOutline,
  },
  selectedRadio: { borderWidth: 5, borderColor: colors.primary, backgroundColor: colors.card },
  hiddenRadio: { opacity: 0 },
  price: { alignSelf: 'stretch', minHeight: spacing.lg },
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', pointerEvents: 'none' },
  feature: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  featureName: { flex: 1 },
  cell: {
    width: '23%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  freeCell: { width: '18%', paddingHorizontal: 0 },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  hiddenDivider: { borderColor: 'transparent' },
}));
