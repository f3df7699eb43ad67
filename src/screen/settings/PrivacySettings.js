import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import IconTile from 'component/icon/IconTile';
import Section from 'component/layout/Section';
import RowGroup from 'component/row/RowGroup';
import SettingRow from 'component/row/SettingRow';
import SwitchRow from 'component/row/SwitchRow';
import AppText from 'component/text/AppText';
import { ROUTES } from 'constants/routes';
import { SPACING } from 'constants/tokens';
import { useFormatter } from 'context/FormatterContext';
import { LOCK_DELAYS_SEC } from 'domain/schemas';
import useData from 'hooks/useData';

import LockWarningDialog from './LockWarningDialog';
import OptionSettingRow from './OptionSettingRow';

/** The app lock's settings, and what the lock does not protect. */
export default function PrivacySettings() {
  const { navigate } = useNavigation();
  const { lockEnabled } = useData().settings;
  const { formatCount } = useFormatter();
  const [isWarningOpen, setIsWarningOpen] = useState(false);

  function toggleLock() {
    if (lockEnabled) navigate(ROUTES.passcode, { shouldDisable: true });
    else setIsWarningOpen(true);
  }

  return (
    <Section title="Privacy" isMinor>
      <RowGroup>
        <SwitchRow
          leading={<IconTile icon="lock-closed" size={32} />}
          title="App lock"
          isOn={lockEnabled}
          onChange={toggleLock}
        />
        {lockEnabled && (
          <SettingRow
            icon="keypad"
            title="Change passcode"
            onPress={() => navigate(ROUTES.passcode)}
          />
        )}
        {lockEnabled && (
          <OptionSettingRow
            field="lockDelaySec"
            icon="time"
            title="Lock after"
            message="How long you can be away from Offscope before it asks for your passcode."
            options={LOCK_DELAYS_SEC.map((delaySec) => ({
              value: delaySec,
              label: delaySec === 0 ? 'Immediately' : formatCount(delaySec / 60, 'minute'),
            }))}
          />
        )}
      </RowGroup>
      <AppText variant="caption" color="secondary" style={styles.footnote}>
        The lock guards the screen. It does not encrypt your data, exports or backups.
      </AppText>
      {isWarningOpen && <LockWarningDialog onDismiss={() => setIsWarningOpen(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: 2, paddingBottom: SPACING.xs },
});
