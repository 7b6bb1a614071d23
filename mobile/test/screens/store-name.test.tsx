import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openApp } from '../support/screens';
import { onboardedApp } from '../support/services';

const [OWN_STORE, OTHER_STORE] = Platform.select({
  ios: [/Apple Health/, /Health Connect/],
  android: [/Health Connect/, /Apple Health/],
});

test.each(['/', '/score/sleep', '/settings', '/privacy'])(
  'the screen at %s names this phone’s health store and no other',
  async (url) => {
    await openApp(await onboardedApp(), url);
    expect(screen.queryAllByText(OWN_STORE)).not.toHaveLength(0);
    expect(screen.queryAllByText(OTHER_STORE)).toHaveLength(0);
  },
);
