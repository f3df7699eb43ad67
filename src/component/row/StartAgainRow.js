import { StyleSheet, View } from 'react-native';

import Avatar from 'component/icon/Avatar';
import Icon from 'component/icon/Icon';
import { CATEGORY_BY_VALUE } from 'constants/categories';
import { getAssignmentNames } from 'domain/assignment';
import useColors from 'hooks/useColors';
import useData from 'hooks/useData';
import useSnackbarAction from 'hooks/useSnackbarAction';
import useTimerControls from 'hooks/useTimerControls';
import { joinDetails } from 'utils/text';

import Row from './Row';

/** Starts the timer for a recent combination in one tap. `isLabeled` says so in the title. */
export default function StartAgainRow({ suggestion, note = '', isLabeled = false }) {
  const colors = useColors();
  const { clientId, projectId, category } = suggestion;
  const { clientName, projectName } = getAssignmentNames(useData(), suggestion);
  const details = joinDetails(projectName, CATEGORY_BY_VALUE.get(category).label);
  const { startTiming } = useTimerControls();
  const startAgain = useSnackbarAction(() => startTiming({ clientId, projectId, category, note }));

  return (
    <Row
      leading={<Avatar name={clientName} />}
      title={isLabeled ? 'Start again' : clientName}
      subtitle={isLabeled ? joinDetails(clientName, details) : details}
      maxLines={2}
      aria-label={`Start again: ${joinDetails(clientName, details)}`}
      accessory={
        <View style={[styles.play, { backgroundColor: colors.tones.primary.tint }]}>
          <Icon name="play" size={17} color={colors.primary} />
        </View>
      }
      onPress={startAgain}
    />
  );
}

const styles = StyleSheet.create({
  play: {
    width: 42,
    height: 42,
    paddingLeft: 2,
    borderRadius: 21,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
