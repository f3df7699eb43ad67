import Screen from 'component/layout/Screen';

import MoneyAndTimeSettings from './MoneyAndTimeSettings';

/** Every setting, in groups. */
export default function SettingsScreen() {
  return (
    <Screen title="Settings">
      <MoneyAndTimeSettings />
    </Screen>
  );
}
