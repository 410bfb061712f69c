import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { DISCARD_CONFIRMATION, useDialogs } from '../components/modals/dialogs';

/** Asks before the screen closes, by any route, while `hasUnsavedChanges` is true. */
export function useDiscardPrompt(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const { confirm } = useDialogs();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirm(DISCARD_CONFIRMATION)) {
      navigation.dispatch(data.action);
    }
  });
}
