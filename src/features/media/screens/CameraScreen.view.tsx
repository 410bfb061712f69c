import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { TopBar } from '../../../components/common/TopBar';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { FlashMode } from '../../../services/camera';
import { MAX_COMPACT_FONT_SCALE, photoColors } from '../../../theme/tokens';
import { CenteredEmptyState } from '../components/CenteredEmptyState';
import { DarkScreen } from '../components/DarkScreen';
import type { CameraStatus } from '../hooks/useCamera';
import { styles } from './CameraScreen.styles';

const UNAVAILABLE_TEXTS = {
  denied: {
    title: 'Camera access is off',
    message: 'Allow it in Settings to take photos here, or use one that you already have.',
  },
  missing: {
    title: 'No camera found',
    message: 'You can still add a photo from your library.',
  },
  failed: {
    title: 'The camera didn’t start',
    message: 'Another app may be using it. Close that app, then try again.',
  },
};

const FLASH_LABELS: Record<FlashMode, string> = { off: 'Off', auto: 'Auto', on: 'On' };

interface CameraScreenViewProps {
  status: CameraStatus;
  viewfinder: ReactNode;
  /** Null when the camera has no flash. */
  flashMode: FlashMode | null;
  hasSecondDevice: boolean;
  /** A photo is being taken or picked. */
  isBusy: boolean;
  onCapture(): void;
  onOpenLibrary(): void;
  onSwitchDevice(): void;
  onCycleFlashMode(): void;
  onOpenSettings(): void;
  onRetry(): void;
  onClose(): void;
}

function FlashButton({ mode, onPress }: { mode: FlashMode; onPress(): void }): ReactNode {
  const color = mode === 'on' ? 'warning' : 'text';
  return (
    <Touchable aria-label={`Flash, ${FLASH_LABELS[mode]}`} onPress={onPress} style={styles.flash}>
      <Icon icon={mode === 'off' ? ZapOff : Zap} color={color} size={18} />
      <Text variant="detailStrong" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {FLASH_LABELS[mode]}
      </Text>
    </Touchable>
  );
}

function LiveCamera(props: CameraScreenViewProps): ReactNode {
  const { flashMode, isBusy } = props;
  const isReady = props.status === 'ready';
  const isShutterDisabled = !isReady || isBusy;

  return (
    <>
      <View style={styles.stage}>
        <View style={styles.viewfinder}>
          {isReady ? (
            props.viewfinder
          ) : (
            <ActivityIndicator color={photoColors.foreground} aria-label="Starting the camera" />
          )}
          {flashMode !== null && <FlashButton mode={flashMode} onPress={props.onCycleFlashMode} />}
        </View>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={Images}
          label="Choose from library"
          isDisabled={isBusy}
          onPress={props.onOpenLibrary}
          style={styles.sideButton}
        />
        <Touchable
          aria-label="Shutter"
          disabled={isShutterDisabled}
          onPress={props.onCapture}
          style={[styles.shutterRing, isShutterDisabled && styles.disabled]}
        >
          <View style={styles.shutter} />
        </Touchable>
        <IconButton
          icon={SwitchCamera}
          label="Flip camera"
          isDisabled={!props.hasSecondDevice || isBusy}
          onPress={props.onSwitchDevice}
          style={styles.sideButton}
        />
      </View>
    </>
  );
}

export function CameraScreenView(props: CameraScreenViewProps): ReactNode {
  const { status, onOpenLibrary, onOpenSettings, onRetry, onClose } = props;

  return (
    <DarkScreen>
      <TopBar title="Camera" leading="close" onBack={onClose} />
      {status === 'starting' || status === 'ready' ? (
        <LiveCamera {...props} />
      ) : (
        <CenteredEmptyState
          illustration={<IconTile icon={CameraOff} size={64} />}
          {...UNAVAILABLE_TEXTS[status]}
        >
          <Button icon={Images} label="Choose from library" onPress={onOpenLibrary} />
          {status === 'denied' && (
            <Button variant="secondary" label="Open Settings" onPress={onOpenSettings} />
          )}
          {status === 'failed' && (
            <Button variant="secondary" label="Try again" onPress={onRetry} />
          )}
        </CenteredEmptyState>
      )}
    </DarkScreen>
  );
}
