import Screen from 'component/layout/Screen';

import DataSettings from './DataSettings';
import MoneyAndTimeSettings from './MoneyAndTimeSettings';
import PrivacySettings from './PrivacySettings';

/** Every setting, in groups. */
export default function SettingsScreen() {
  return (
    <Screen title="Settings">
      <MoneyAndTimeSettings />
      <PrivacySettings />
      <DataSettings />
    </Screen>
  );
}
