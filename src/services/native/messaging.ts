import { Linking } from 'react-native';
import { send } from 'react-native-sms';
import type { Messaging } from '../messaging';

export const messaging: Messaging = {
  async openComposer({ phoneNumbers, body }) {
    if (!(await Linking.canOpenURL('sms:'))) {
      return 'unavailable';
    }
    return new Promise((resolve, reject) => {
      send(
        {
          recipients: phoneNumbers,
          body,
          // Android throws when this is absent.
          successTypes: [],
          // Google Play rejects an app that declares READ_SMS.
          allowAndroidSendWithoutReadPermission: true,
        },
        (_isCompleted, _isCancelled, hasFailed) => resolve(hasFailed ? 'unavailable' : 'closed'),
      ).catch(reject);
    });
  },
};
