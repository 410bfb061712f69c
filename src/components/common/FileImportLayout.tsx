import type { LucideIcon } from 'lucide-react-native';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { FileImportState } from '../../hooks/useFileImport';
import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

export interface FilePromptContent {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Where to get a file, and what it may hold. */
  tips: readonly { icon: LucideIcon; title: string; message: string }[];
}

interface FilePromptProps {
  prompt: FilePromptContent;
  state: FileImportState<unknown>;
  onPickFile(): void;
}

function FilePrompt({ prompt, state, onPickFile }: FilePromptProps): ReactNode {
  const styles = useStyles();
  const hasFailed = state.status === 'failed';
  const isReading = state.status === 'reading';

  return (
    <ScrollView contentContainerStyle={styles.prompt}>
      <View aria-live="polite">
        <EmptyState
          illustration={
            <IconTile
              icon={hasFailed ? FileX : prompt.icon}
              tone={hasFailed ? 'danger' : 'primary'}
              size={64}
            />
          }
          title={hasFailed ? 'Couldn’t read this file' : prompt.title}
          message={hasFailed ? state.message : prompt.message}
        >
          <Button
            icon={FolderOpen}
            label={isReading ? 'Reading file' : 'Choose file'}
            isLoading={isReading}
            onPress={onPickFile}
          />
          {isReading && state.fraction !== null && (
            <ProgressBar label="Reading file" fraction={state.fraction} />
          )}
        </EmptyState>
      </View>
      {prompt.tips.map(tip => (
        <View key={tip.title} accessible style={styles.tip}>
          <IconTile icon={tip.icon} tone="neutral" />
          <View style={styles.fill}>
            <Text variant="bodyStrong">{tip.title}</Text>
            <Text variant="detail" color="muted">
              {tip.message}
            </Text>
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

interface FileImportLayoutProps<Content> extends FilePromptProps {
  title: string;
  state: FileImportState<Content>;
  renderPreview(content: Content): ReactNode;
  onClose(): void;
}

/** A screen that asks for a file, and then shows the file's name above its preview. */
export function FileImportLayout<Content>(props: FileImportLayoutProps<Content>): ReactNode {
  const { title, prompt, state, renderPreview, onPickFile, onClose } = props;
  const styles = useStyles();

  return (
    <Screen>
      <TopBar title={title} leading="close" onBack={onClose} />
      {state.status === 'ready' ? (
        <>
          <View style={styles.file}>
            <IconTile icon={prompt.icon} />
            <Text
              variant="bodyStrong"
              numberOfLines={1}
              ellipsizeMode="middle"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.fill}
            >
              {state.fileName}
            </Text>
            <Button
              variant="link"
              size="small"
              label="Change"
              accessibilityLabel="Change file"
              onPress={onPickFile}
            />
          </View>
          {renderPreview(state.content)}
        </>
      ) : (
        <FilePrompt {...props} />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  prompt: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.sm },
  tip: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
