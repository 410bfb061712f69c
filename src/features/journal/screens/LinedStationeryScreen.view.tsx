import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Screen } from '../../../components/common/Screen';
import { TopBar } from '../../../components/common/TopBar';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { Text } from '../../../components/ui/Text';
import type { LinedSettings } from '../../../database/schema/linedSettings';
import { useFormatters } from '../../../hooks/useFormatters';
import { LIMIT_DESCRIPTIONS } from '../../subscription/utils/limits';
import { createLinedPanel } from '../canvas/model/createElements';
import { LinedPanel } from '../canvas/rendering/LinedPanel';
import { LineColorPicker } from '../components/LineColorPicker';
import { SliderRow } from '../components/SliderRow';
import { useStyles } from './LinedStationeryScreen.styles';

const SPACING_RANGE = { minimumValue: 16, maximumValue: 64, step: 1 };
const THICKNESS_RANGE = { minimumValue: 0.5, maximumValue: 4, step: 0.5 };

/** Tall enough for its two lines at the largest spacing. */
const PREVIEW_PANEL = createLinedPanel(
  { x: 0, y: 0, width: 280, height: 148 },
  'Fog until noon, then the\nwhole mountain at once.',
);

interface LinedStationeryScreenViewProps {
  settings: LinedSettings;
  isReadOnly: boolean;
  /** Called while a slider moves; `onChange` follows when it is released. */
  onPreview(changes: Partial<LinedSettings>): void;
  onChange(changes: Partial<LinedSettings>): void;
  onUpgrade(): void;
  onBack(): void;
}

export function LinedStationeryScreenView({
  settings,
  isReadOnly,
  onPreview,
  onChange,
  onUpgrade,
  onBack,
}: LinedStationeryScreenViewProps): ReactNode {
  const styles = useStyles();
  const { formatNumber } = useFormatters();

  return (
    <Screen background="page">
      <TopBar title="Lined stationery" onBack={onBack} />
      <View style={styles.paper}>
        <LinedPanel panel={PREVIEW_PANEL} settings={settings} scale={1} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        {isReadOnly && (
          <Banner
            tone="primary"
            icon={Lock}
            message={LIMIT_DESCRIPTIONS.linedPanels}
            action={{ label: 'Upgrade', onPress: onUpgrade }}
            style={styles.banner}
          />
        )}
        <Card style={styles.card}>
          <SliderRow
            label="Line spacing"
            value={settings.spacing}
            valueText={`${formatNumber(settings.spacing)} px`}
            range={SPACING_RANGE}
            isDisabled={isReadOnly}
            onPreview={spacing => onPreview({ spacing })}
            onChange={spacing => onChange({ spacing })}
          />
          <SliderRow
            label="Line thickness"
            value={settings.thickness}
            valueText={`${formatNumber(settings.thickness, 1)} px`}
            range={THICKNESS_RANGE}
            isDisabled={isReadOnly}
            onPreview={thickness => onPreview({ thickness })}
            onChange={thickness => onChange({ thickness })}
          />
        </Card>
        <Card style={styles.card}>
          <LineColorPicker
            label="Line colour"
            selectedColor={settings.primaryColor}
            isDisabled={isReadOnly}
            onSelect={primaryColor => onChange({ primaryColor })}
          />
          <SwitchRow
            label="Alternate colour"
            description="Every other line uses the second colour"
            isOn={settings.alternate}
            isDisabled={isReadOnly}
            onChange={alternate => onChange({ alternate })}
          />
          <LineColorPicker
            label="Second colour"
            selectedColor={settings.secondColor}
            isDisabled={isReadOnly || !settings.alternate}
            onSelect={secondColor => onChange({ secondColor })}
          />
        </Card>
        <Text variant="caption" color="muted" align="center">
          Applies to every lined panel, in every trip.
        </Text>
      </ScrollView>
    </Screen>
  );
}
