import { useNavigation } from '@react-navigation/native';
import { useDatabase } from '../../../database/DatabaseContext';
import { getUser, markSessionExpired } from '../../../database/repositories/users';
import { users } from '../../../database/schema/users';
import { useDatabaseMutation, type DatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useNextFocus } from '../../../hooks/useNextFocus';

interface SignInPrompt {
  /** Runs when the hiker returns to the calling screen with a valid session. */
  onSignedIn(): void;
}

/** Returns a function that opens sign-in after an action was refused for lack of a valid session. */
export function useSignInPrompt(): DatabaseMutation<SignInPrompt> {
  const navigation = useNavigation();
  const runOnNextFocus = useNextFocus();
  const database = useDatabase();

  return useDatabaseMutation<SignInPrompt>({
    operation: 'markSessionExpired',
    tables: [users],
    write: markSessionExpired,
    onWritten(_result, { onSignedIn }) {
      runOnNextFocus(() => {
        const { accountId, isSessionExpired } = getUser(database);
        if (accountId !== null && !isSessionExpired) {
          onSignedIn();
        }
      });
      navigation.navigate('SignIn');
    },
  });
}
