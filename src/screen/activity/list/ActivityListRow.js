import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import Icon from 'component/icon/Icon';
import ActivityRow from 'component/row/ActivityRow';
import { ROUTES } from 'constants/routes';
import { getAssignmentNames } from 'domain/assignment';
import useColors from 'hooks/useColors';
import useData from 'hooks/useData';
import { joinDetails } from 'utils/text';

import SwipeToReclassify from './SwipeToReclassify';

const ACCESSIBILITY_ACTIONS = [{ name: 'reclassify', label: 'Reclassify' }];

/** A row of the list: a checkbox while selecting, and otherwise a link that can be swiped. */
function ActivityListRow({ activity, isSelecting, isSelected, onToggle, onReclassify }) {
  const navigation = useNavigation();
  const colors = useColors();
  const { clientName, projectName } = getAssignmentNames(useData(), activity);
  const rowProps = {
    activity,
    title: joinDetails(clientName, projectName),
    excerpt: activity.note,
    accessibilityHint: activity.note,
    shouldShowDate: false,
  };

  if (isSelecting) {
    return (
      <ActivityRow
        {...rowProps}
        role="checkbox"
        aria-checked={isSelected}
        leading={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={28}
            color={isSelected ? colors.primary : colors.outline}
          />
        }
        onPress={() => onToggle(activity)}
      />
    );
  }

  return (
    <SwipeToReclassify onReclassify={() => onReclassify(activity)}>
      {(isOpen) => (
        <ActivityRow
          {...rowProps}
          disabled={isOpen}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onReclassify(activity)}
          onPress={() => navigation.navigate(ROUTES.activityEdit, { activityId: activity.id })}
          onLongPress={() => onToggle(activity)}
        />
      )}
    </SwipeToReclassify>
  );
}

export default memo(ActivityListRow);
