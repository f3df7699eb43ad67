import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import LinkButton from 'component/button/LinkButton';
import IconTile from 'component/icon/IconTile';
import Screen from 'component/layout/Screen';
import Section from 'component/layout/Section';
import Row from 'component/row/Row';
import RowGroup from 'component/row/RowGroup';
import SwitchRow from 'component/row/SwitchRow';
import { ROUTES } from 'constants/routes';
import { SPACING } from 'constants/tokens';
import { AWAITING_CLASSES, WORK_CLASSES } from 'constants/workClasses';
import { useFormatter } from 'context/FormatterContext';
import useAnnouncement from 'hooks/useAnnouncement';

import ActivitySummary from '../ActivitySummary';
import ClassifyResult from './ClassifyResult';
import useClassifyQueue from './useClassifyQueue';

const MIN_COUNT_FOR_BULK_LINK = 10;

/** Presents the activities awaiting classification one at a time. */
export default function ClassifyScreen({ navigation, route }) {
  const { bottom } = useSafeAreaInsets();
  const { formatNumber } = useFormatter();
  const { queue, similarActivities, answers, classifyActivities, skipActivity, undoAnswer } =
    useClassifyQueue(route.params?.createdAt);
  const [totalCount] = useState(queue.length);
  // The switch applies to one activity, and is off again for the next.
  const [switchedActivity, setSwitchedActivity] = useState(null);
  const [activity] = queue;
  const shouldIncludeSimilar = switchedActivity === activity;
  const position = `${formatNumber(totalCount - queue.length + 1)} of ${formatNumber(totalCount)}`;
  useAnnouncement(activity ? position : 'Finished');

  if (!activity) return <ClassifyResult answers={answers} onUndo={undoAnswer} />;

  const openList = () =>
    navigation.replace(ROUTES.activityList, { filter: { workClasses: AWAITING_CLASSES } });

  return (
    <Screen
      title="Classify"
      subtitle={position}
      action={{ icon: 'play-skip-forward', label: 'Skip', onPress: skipActivity }}
      isScrollable={false}
    >
      <ScrollView
        key={activity.id}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.sm }]}
      >
        <View style={styles.subject}>
          <ActivitySummary activity={activity} />
          <RowGroup>
            {similarActivities.length > 1 && (
              <SwitchRow
                title={`Include ${formatNumber(similarActivities.length - 1)} more with this note`}
                isOn={shouldIncludeSimilar}
                onChange={(isOn) => setSwitchedActivity(isOn ? activity : null)}
              />
            )}
          </RowGroup>
          {queue.length >= MIN_COUNT_FOR_BULK_LINK && (
            <LinkButton icon="list" label="Classify several at once" onPress={openList} />
          )}
        </View>
        <Section
          title="How does this work count?"
          isMinor
          action={answers.length > 0 && { icon: 'arrow-undo', label: 'Undo', onPress: undoAnswer }}
        >
          <RowGroup>
            {WORK_CLASSES.map(({ key, value, label, description, icon }) => (
              <Row
                key={key}
                leading={<IconTile icon={icon} tone={key} size={38} />}
                title={label}
                subtitle={description}
                accessory={null}
                onPress={() =>
                  classifyActivities(shouldIncludeSimilar ? similarActivities : [activity], value)
                }
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollView>
    </Screen>
  );
}

// The classes sit at the bottom, so they stay under the thumb whatever the activity's height.
const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.md, padding: SPACING.lg },
  subject: { gap: SPACING.sm },
});
