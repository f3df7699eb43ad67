import { StyleSheet, View } from 'react-native';

import AppText from 'component/text/AppText';
import ExpandableText from 'component/text/ExpandableText';
import { RADIUS, SPACING } from 'constants/tokens';
import useColors from 'hooks/useColors';
import useData from 'hooks/useData';
import { findById } from 'utils/collections';
import { joinDetails } from 'utils/text';

/** The agreed scope of a project, to judge work against. Nothing if it has none. */
export default function ScopeNote({ projectId }) {
  const colors = useColors();
  const project = findById(useData().projects, projectId);
  if (!project?.scopeNote) return null;

  return (
    <View style={[styles.note, { backgroundColor: colors.tones.primary.tint }]}>
      <AppText variant="label" color="primary" numberOfLines={1}>
        {joinDetails('Agreed scope', project.name)}
      </AppText>
      <ExpandableText key={project.id} variant="caption" text={project.scopeNote} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: 2, padding: SPACING.md, borderRadius: RADIUS.tile },
});
