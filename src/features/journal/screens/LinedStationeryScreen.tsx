import { useLayoutEffect, useState, type ReactNode } from 'react';
import type { LinedSettings } from '../../../database/schema/linedSettings';
import type { RootScreenProps } from '../../../navigation/types';
import { useEntitlement } from '../../subscription/hooks/useEntitlement';
import { useUpgradePrompt } from '../../subscription/hooks/useUpgradePrompt';
import { isLimitLifted } from '../../subscription/utils/limits';
import { useLinedSettings, useUpdateLinedSettings } from '../hooks/useLinedSettings';
import { LinedStationeryScreenView } from './LinedStationeryScreen.view';

export function LinedStationeryScreen({
  navigation,
}: RootScreenProps<'LinedStationery'>): ReactNode {
  // The screen runs ahead of the database while a slider is dragged.
  const [settings, setSettings] = useState(useLinedSettings());
  const updateSettings = useUpdateLinedSettings();
  const isReadOnly = !isLimitLifted(useEntitlement(), 'linedPanels');
  const promptUpgrade = useUpgradePrompt();

  // From iOS 26 a drag anywhere on the screen goes back, which would take over the sliders.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  function previewChanges(changes: Partial<LinedSettings>): void {
    setSettings({ ...settings, ...changes });
  }

  function saveChanges(changes: Partial<LinedSettings>): void {
    previewChanges(changes);
    updateSettings({ ...settings, ...changes });
  }

  return (
    <LinedStationeryScreenView
      settings={settings}
      isReadOnly={isReadOnly}
      onPreview={previewChanges}
      onChange={saveChanges}
      onUpgrade={() => promptUpgrade({ limit: 'linedPanels' })}
      onBack={() => navigation.goBack()}
    />
  );
}
