import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Text } from '../../../components/ui/Text';
import { createStyles } from '../../../theme/createStyles';
import { spacing } from '../../../theme/tokens';
import type { CsvFormat, FormatQuestion } from '../utils/csv/csvFormat';

type QuestionTexts = {
  [Key in keyof CsvFormat]-?: {
    title: string;
    options: { value: NonNullable<CsvFormat[Key]>; label: string }[];
  };
};

const QUESTION_TEXTS: QuestionTexts = {
  weightUnit: {
    title: 'Which unit are the weights in?',
    options: [
      { value: 'g', label: 'Grams' },
      { value: 'kg', label: 'Kilos' },
      { value: 'oz', label: 'Ounces' },
      { value: 'lb', label: 'Pounds' },
    ],
  },
  decimalSeparator: {
    title: 'How does this file write decimals?',
    options: [
      { value: '.', label: 'Point (1.5)' },
      { value: ',', label: 'Comma (1,5)' },
    ],
  },
  dateOrder: {
    title: 'Which comes first in the dates?',
    options: [
      { value: 'dayFirst', label: 'Day first' },
      { value: 'monthFirst', label: 'Month first' },
    ],
  },
};

interface FormatQuestionCardProps {
  question: FormatQuestion;
  answers: CsvFormat;
  onChange(answers: CsvFormat): void;
}

export function FormatQuestionCard({
  question,
  answers,
  onChange,
}: FormatQuestionCardProps): ReactNode {
  const styles = useStyles();
  const { title, options } = QUESTION_TEXTS[question.key];
  const answer = answers[question.key] ?? null;

  return (
    <Card style={[styles.card, answer === null && styles.unanswered]}>
      <View>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail" color="muted" numberOfLines={2}>
          It says “{question.value}” for {question.itemName}.
        </Text>
      </View>
      <SegmentedControl<string>
        label={title}
        options={options}
        selectedValue={answer}
        onSelect={value => onChange({ ...answers, [question.key]: value })}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md, padding: spacing.md },
  unanswered: { borderColor: colors.primary },
}));
