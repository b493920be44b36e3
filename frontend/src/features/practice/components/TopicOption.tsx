import { TOPIC_NAMES, type TopicId } from '@dry-run/engine';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../../../constants/layout';
import { TOPIC_ICONS } from '../../../../constants/topicIcons';
import {
  CheckboxIndicator,
  Icon,
  IconTile,
  Row,
  Touchable,
  useThemeColors,
} from '../../../components/ui';
import { TopicScoreRow } from '../../rating/components/TopicScoreRow';

interface TopicOptionProps {
  topic: TopicId;
  score: number | null;
  isSelected: boolean;
  onToggle: (topic: TopicId) => void;
}

/** A topic's checkbox row. Its icon is a separate button, which opens the topic's primer. */
export const TopicOption = memo(function TopicOption({
  topic,
  score,
  isSelected,
  onToggle,
}: TopicOptionProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Row>
      <Touchable
        aria-label={`Primer: ${TOPIC_NAMES[topic]}`}
        onPress={() => router.navigate(`/primers/${topic}`)}
        style={styles.primerButton}
      >
        <View>
          <IconTile icon={TOPIC_ICONS[topic]} />
          <View style={[styles.primerMark, { backgroundColor: colors.surface }]}>
            <Icon name="help-circle" size={14} color="accent" />
          </View>
        </View>
      </Touchable>
      <TopicScoreRow
        role="checkbox"
        aria-checked={isSelected}
        topic={topic}
        score={score}
        leading={null}
        trailing={<CheckboxIndicator isChecked={isSelected} />}
        hasChevron={false}
        onPress={() => onToggle(topic)}
        style={styles.checkboxRow}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  primerButton: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  primerMark: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 1,
    borderRadius: RADIUS.pill,
  },
  checkboxRow: { flex: 1, paddingLeft: SPACING.xs },
});
