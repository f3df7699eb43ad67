import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import OptionDialog from 'component/dialog/OptionDialog';
import RadioRow from 'component/row/RadioRow';
import Row from 'component/row/Row';
import RowGroup from 'component/row/RowGroup';
import AppText from 'component/text/AppText';
import { SPACING } from 'constants/tokens';
import useAnnouncement from 'hooks/useAnnouncement';

const MAX_INLINE_OPTION_COUNT = 6;

/** A question's heading and its options. Many options move into a dialog that `label` opens. */
export default function QuestionOptions({ label, title, message, options, value, onChange }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  useAnnouncement(title);

  return (
    <>
      <View style={styles.heading}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="secondary">{message}</AppText>
      </View>
      {options.length > MAX_INLINE_OPTION_COUNT ? (
        <RowGroup>
          <Row
            title={label}
            value={options.find((option) => option.value === value)?.label ?? 'Choose'}
            onPress={() => setIsDialogOpen(true)}
          />
        </RowGroup>
      ) : (
        <RowGroup role="radiogroup" aria-label={label}>
          {options.map((option) => (
            <RadioRow
              key={JSON.stringify(option.value)}
              leading={option.leading}
              title={option.label}
              subtitle={option.description}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </RowGroup>
      )}
      {isDialogOpen && (
        <OptionDialog
          title={label}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, padding: SPACING.xs },
});
