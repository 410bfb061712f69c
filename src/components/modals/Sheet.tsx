import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, use, useEffect, type ComponentType, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durationsMs, spacing } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TextInputContext, type TextInputProps } from '../ui/TextInput';
import { Backdrop } from './Backdrop';
import { DISCARD_CONFIRMATION, useDialogs } from './dialogs';
import { Overlay } from './Overlay';
import { useSheetStyles } from './Sheet.styles';

const SHEET_TEXT_INPUT = { Input: BottomSheetTextInput as ComponentType<TextInputProps> };
const LIST_SNAP_POINTS = ['85%'];
const ANIMATION_CONFIG = { duration: durationsMs.normal };

interface SheetProps {
  title: string;
  onClose(): void;
  /** Asks before closing, and turns off closing by drag. */
  hasUnsavedChanges?: boolean;
  /** `content` fits and scrolls its children. `list` is tall, for children that include a `SheetList`. */
  layout?: 'content' | 'list';
  /** Buttons before the close button, such as delete. */
  headerActions?: ReactNode;
  /** One button that stays visible while a tall form scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The library's own background and handle announce themselves as sliders. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useSheetStyles().background]} />;
}

export function SheetHandle(): ReactNode {
  return <View style={useSheetStyles().handle} />;
}

// The library takes the footer as a component, which would mount again if its identity changed.
const FooterContext = createContext<ReactNode>(null);

function SheetFooter(props: BottomSheetFooterProps): ReactNode {
  const styles = useSheetStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <BottomSheetFooter {...props}>
      <View style={[styles.footer, { paddingBottom }]}>{use(FooterContext)}</View>
    </BottomSheetFooter>
  );
}

/**
 * A modal bottom sheet, open for as long as it is mounted. Its children render through a portal,
 * one render behind their parent, so a text field's state belongs inside them (`FormTextField`).
 */
export function Sheet({
  title,
  onClose,
  hasUnsavedChanges = false,
  layout = 'content',
  headerActions,
  footer,
  children,
}: SheetProps): ReactNode {
  const styles = useSheetStyles();
  const insets = useSafeAreaInsets();
  const { confirm } = useDialogs();
  const isList = layout === 'list';

  // The keyboard of a field behind the sheet would cover it.
  useEffect(() => Keyboard.dismiss(), []);

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirm(DISCARD_CONFIRMATION))) {
      onClose();
    }
  }

  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {headerActions}
      <IconButton icon={X} label="Close" color="label" onPress={requestClose} />
    </View>
  );

  return (
    <Overlay label={title} onRequestClose={requestClose}>
      <Backdrop onPress={requestClose} />
      <FooterContext value={footer}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          enableDynamicSizing={!isList}
          snapPoints={isList ? LIST_SNAP_POINTS : undefined}
          topInset={insets.top + spacing.sm}
          enablePanDownToClose={!hasUnsavedChanges}
          keyboardBlurBehavior="restore"
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          footerComponent={footer ? SheetFooter : undefined}
          onClose={onClose}
        >
          <TextInputContext value={SHEET_TEXT_INPUT}>
            {isList ? (
              <View style={[styles.listContent, { paddingBottom: insets.bottom }]}>
                {header}
                <View style={[styles.body, styles.listContent]}>{children}</View>
              </View>
            ) : (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                {header}
                <View style={[styles.body, { paddingBottom: insets.bottom + spacing.md }]}>
                  {children}
                  {footer ? <View style={styles.footerSpace} /> : null}
                </View>
              </BottomSheetScrollView>
            )}
          </TextInputContext>
        </BottomSheet>
      </FooterContext>
    </Overlay>
  );
}
