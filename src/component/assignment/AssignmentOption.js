import { StyleSheet, View } from 'react-native';

import LinkButton from 'component/button/LinkButton';
import Avatar from 'component/icon/Avatar';
import Icon from 'component/icon/Icon';
import Row from 'component/row/Row';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from 'constants/tokens';
import useColors from 'hooks/useColors';
import useLayout from 'hooks/useLayout';

const MIN_ROW_WIDTH = 150;

/** A row of AssignmentPicker: one of a client's projects or, without `project`, the client. */
export default function AssignmentOption({ client, project, isSelected, onSelect, onAddProject }) {
  const colors = useColors();
  const { fontScale } = useLayout();
  const projectMarker = (
    <View style={styles.projectMarker}>
      <Icon name="return-down-forward" size={18} color={colors.secondary} />
    </View>
  );

  return (
    <View style={[styles.option, isSelected && { backgroundColor: colors.tones.primary.tint }]}>
      <Row
        role="radio"
        aria-checked={isSelected}
        aria-label={project ? `${client.name}, ${project.name}` : client.name}
        leading={project ? projectMarker : <Avatar name={client.name} />}
        title={(project ?? client).name}
        maxLines={3}
        accessory={isSelected && <Icon name="checkmark" color={colors.primary} />}
        onPress={onSelect}
        style={[styles.row, { flexBasis: MIN_ROW_WIDTH * fontScale }]}
      />
      {!project && (
        <View style={styles.addProject}>
          <LinkButton
            icon="add"
            label="Project"
            aria-label={`Add project for ${client.name}`}
            onPress={onAddProject}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: SPACING.sm,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
  row: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
  },
  projectMarker: { width: 42, alignItems: 'flex-end' },
  addProject: { paddingHorizontal: SPACING.sm },
});
