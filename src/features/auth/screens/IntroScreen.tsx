import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { LightStatusBar } from '../../../components/common/LightStatusBar';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useUpdatePreferences } from '../../../hooks/usePreferences';
import { useUser } from '../../../hooks/useUser';
import type { RootScreenProps } from '../../../navigation/types';
import { IntroScreenView, type IntroCard } from './IntroScreen.view';

export function IntroScreen({ navigation }: RootScreenProps<'Intro'>): ReactNode {
  const [card, setCard] = useState<IntroCard>('plan');
  const updatePreferences = useUpdatePreferences();
  const isSignedIn = useUser().accountId !== null;
  const isFocused = useIsFocused();

  useBackHandler(() => setCard('plan'), card === 'pack');

  // Returning from a successful sign-in ends onboarding too.
  useEffect(() => {
    if (isSignedIn && isFocused) {
      updatePreferences({ hasCompletedOnboarding: true });
    }
  }, [isFocused, isSignedIn, updatePreferences]);

  return (
    <>
      <LightStatusBar />
      <IntroScreenView
        card={card}
        onShowCard={setCard}
        onSignIn={() => navigation.navigate('SignIn')}
        onContinue={() => updatePreferences({ hasCompletedOnboarding: true })}
      />
    </>
  );
}
