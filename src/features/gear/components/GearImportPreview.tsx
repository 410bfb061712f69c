import { FlashList } from '@shopify/flash-list';
import type { LucideIcon } from 'lucide-react-native';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Rows3 from 'lucide-react-native/icons/rows-3';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenFooter } from '../../../components/common/ScreenFooter';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { UnderlineTabs } from '../../../components/ui/UnderlineTabs';
import { useFormatters } from '../../../hooks/useFormatters';
import { sizes, spacing, type Tone } from '../../../theme/tokens';
import type { IsoDate } from '../../../utils/dates';
import type { CsvFormat } from '../utils/csv/csvFormat';
import { CATEGORY_APPEARANCES } from '../utils/gearCategories';
import type { GearFields } from '../utils/gearForm';
import { parseGearCsv, type GearCsv } from '../utils/parseGearCsv';
import { FormatQuestionCard } from './FormatQuestionCard';
import { GearItemSummary } from './GearItemSummary';
import { GearSummaryCard } from './GearSummaryCard';

/** A picked file, and how it reads before any question is answered. */
export interface GearCsvFile {
  text: string;
  csv: GearCsv;
}

/** A skipped row or an ignored column. */
interface Omission {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  reason: string;
}

function listOmissions({ skippedRows, ignoredColumns }: GearCsv): Omission[] {
  return [
    ...ignoredColumns.map(({ columnNumber, header, reason }): Omission => {
      const title = header === '' ? `Column ${columnNumber}` : `Column “${header}”`;
      return { icon: Columns3, tone: 'neutral', title, reason };
    }),
    ...skippedRows.map(({ rowNumber, name, reason }): Omission => {
      const title = name === '' ? `Row ${rowNumber}` : `Row ${rowNumber} · ${name}`;
      return { icon: Rows3, tone: 'warning', title, reason };
    }),
  ];
}

function OmissionRow({ icon, tone, title, reason }: Omission): ReactNode {
  return (
    <View accessible style={[styles.row, styles.omission]}>
      <IconTile icon={icon} tone={tone} size={32} />
      <View style={styles.omissionText}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={4}>
          {reason}
        </Text>
      </View>
    </View>
  );
}

interface GearImportPreviewProps {
  file: GearCsvFile;
  /** For the items that have no date in the file. */
  defaultRequiredDate: IsoDate;
  onImport(items: GearFields[]): void;
}

export function GearImportPreview({
  file,
  defaultRequiredDate,
  onImport,
}: GearImportPreviewProps): ReactNode {
  const { formatCount, formatDate } = useFormatters();
  const [answers, setAnswers] = useState<CsvFormat>({});
  const [csv, setCsv] = useState(file.csv);
  const [tab, setTab] = useState(csv.items.length > 0 ? 'items' : 'omissions');
  const items = csv.items.map(item => ({
    ...item,
    requiredDate: item.requiredDate ?? defaultRequiredDate,
  }));
  const omissions = listOmissions(csv);
  const isAnswered = csv.questions.every(question => answers[question.key] !== undefined);
  const importLabel =
    items.length > 0 ? `Import ${formatCount(items.length, 'item')}` : 'Nothing to import';

  function handleAnswersChange(nextAnswers: CsvFormat): void {
    setAnswers(nextAnswers);
    setCsv(parseGearCsv(file.text, nextAnswers));
  }

  function renderEntry(entry: GearFields | Omission): ReactElement {
    if ('reason' in entry) {
      return <OmissionRow {...entry} />;
    }
    const { label } = CATEGORY_APPEARANCES[entry.category];
    const dateText = formatDate(entry.requiredDate, 'shortWithYear');
    return (
      <View accessible style={styles.row}>
        <GearItemSummary item={entry} caption={isAnswered ? `${label} · ${dateText}` : label} />
      </View>
    );
  }

  return (
    <>
      <FlashList<GearFields | Omission>
        data={tab === 'items' ? items : omissions}
        getItemType={entry => ('reason' in entry ? 'omission' : 'item')}
        renderItem={({ item }) => renderEntry(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <View style={styles.cards}>
              {csv.questions.map(question => (
                <FormatQuestionCard
                  key={question.key}
                  question={question}
                  answers={answers}
                  onChange={handleAnswersChange}
                />
              ))}
              {isAnswered && items.length > 0 && <GearSummaryCard items={csv.items} />}
              {csv.skippedRows.length > 0 && (
                <Banner
                  tone="warning"
                  icon={TriangleAlert}
                  message={`${formatCount(csv.skippedRows.length, 'row')} will be skipped.`}
                  action={
                    tab === 'items'
                      ? { label: 'See why', onPress: () => setTab('omissions') }
                      : undefined
                  }
                  style={styles.banner}
                />
              )}
            </View>
            <UnderlineTabs
              tabs={[
                { value: 'items', label: 'To import', count: items.length },
                { value: 'omissions', label: 'Left out', count: omissions.length },
              ]}
              selectedValue={tab}
              onSelect={setTab}
            />
          </>
        }
        ListEmptyComponent={
          <Text variant="detail" color="muted" align="center" style={styles.emptyTab}>
            {tab === 'items' ? 'No row can be imported.' : 'Every row and column was read.'}
          </Text>
        }
      />
      <ScreenFooter>
        <Button
          label={isAnswered ? importLabel : 'Answer above to import'}
          isDisabled={!isAnswered || items.length === 0}
          onPress={() => onImport(items)}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  cards: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xs },
  banner: { minHeight: sizes.touchTarget },
  row: { paddingHorizontal: spacing.lg },
  omission: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.sm },
  omissionText: { flex: 1 },
  emptyTab: { padding: spacing.xl },
});
