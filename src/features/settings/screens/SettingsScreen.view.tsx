import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileDown from 'lucide-react-native/icons/file-down';
import ImageUp from 'lucide-react-native/icons/image-up';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import NotepadText from 'lucide-react-native/icons/notepad-text';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../../components/common/Screen';
import { TopBar } from '../../../components/common/TopBar';
import { ProgressDialog } from '../../../components/modals/ProgressDialog';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import type { Preferences } from '../../../database/schema/preferences';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme/tokens';
import {
  describeStatus,
  type SubscriptionStatus,
} from '../../subscription/utils/subscriptionStatus';
import { AccountSummary } from '../components/AccountSummary';
import { ChoiceRow } from '../components/ChoiceRow';
import { styles } from './SettingsScreen.styles';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const EXAMPLE_DISTANCE_METERS = 17_000;
const EXAMPLE_WEIGHT_GRAMS = 7400;

type LinkedRouteName =
  'SignIn' | 'Backup' | 'TripImport' | 'LinedStationery' | 'CanvasExport' | 'About';

interface SettingsScreenViewProps {
  /** Null without an account. */
  email: string | null;
  isSessionExpired: boolean;
  isDeletingAccount: boolean;
  subscriptionStatus: SubscriptionStatus;
  appearance: Preferences['appearance'];
  onChangePreferences(changes: Partial<Preferences>): void;
  onOpenRoute(routeName: LinkedRouteName): void;
  onOpenSubscription(): void;
  onSignOut(): void;
  onDeleteAccount(): void;
  onBack(): void;
}

export function SettingsScreenView({
  email,
  isSessionExpired,
  isDeletingAccount,
  subscriptionStatus,
  appearance,
  onChangePreferences,
  onOpenRoute,
  onOpenSubscription,
  onSignOut,
  onDeleteAccount,
  onBack,
}: SettingsScreenViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const formatters = useFormatters();
  const { formatDistance, formatWeight } = formatters;

  return (
    <Screen background="page" edges={['top']}>
      <TopBar title="Settings" onBack={onBack} />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <RowGroup>
          <AccountSummary
            email={email}
            isSessionExpired={isSessionExpired}
            onSignIn={() => onOpenRoute('SignIn')}
          />
          <ListRow
            icon={BadgeCheck}
            label="Subscription"
            value={describeStatus(subscriptionStatus, formatters).label}
            onPress={onOpenSubscription}
          />
        </RowGroup>
        <RowGroup title="Preferences">
          <ChoiceRow
            label="Units"
            example={`${formatDistance(EXAMPLE_DISTANCE_METERS)} · ${formatWeight(EXAMPLE_WEIGHT_GRAMS)}`}
            options={UNIT_OPTIONS}
            selectedValue={formatters.unitSystem}
            onSelect={value => onChangePreferences({ unitSystem: value })}
          />
          <ChoiceRow
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            selectedValue={appearance}
            onSelect={value => onChangePreferences({ appearance: value })}
          />
        </RowGroup>
        <RowGroup title="Trips">
          <ListRow icon={CloudUpload} label="Cloud backup" onPress={() => onOpenRoute('Backup')} />
          <ListRow
            icon={FileDown}
            label="Import a trip file"
            onPress={() => onOpenRoute('TripImport')}
          />
        </RowGroup>
        <RowGroup title="Journal">
          <ListRow
            icon={NotepadText}
            label="Lined stationery"
            onPress={() => onOpenRoute('LinedStationery')}
          />
          <ListRow
            icon={ImageUp}
            label="Export a page"
            onPress={() => onOpenRoute('CanvasExport')}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon={Info}
            label="About"
            description="Version and credits"
            onPress={() => onOpenRoute('About')}
          />
        </RowGroup>
        {email !== null && (
          <RowGroup title="Account">
            <ListRow icon={LogOut} label="Sign out" trailing={null} onPress={onSignOut} />
            <ListRow
              icon={UserRoundX}
              label="Delete account"
              trailing={null}
              isDestructive
              onPress={onDeleteAccount}
            />
          </RowGroup>
        )}
      </ScrollView>
      {isDeletingAccount && (
        <ProgressDialog title="Deleting your account" message="The trips on this phone stay." />
      )}
    </Screen>
  );
}
