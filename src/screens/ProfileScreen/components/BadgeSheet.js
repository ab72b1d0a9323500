import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { PictureStage } from '../../../components/progress/PictureStage';
import { useModalExit } from '../../../components/progress/useModalExit';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet } from '../../../components/Sheet';
import { useEditorNavigation } from '../../../hooks/useEditorNavigation';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.progress.profile.badges;

/** These are earned in any design; the others need challenges or XP. */
const DESIGN_BADGE_IDS = [
  'first_design',
  'busy_builder',
  'master_maker',
  'big_build',
  'rainbow',
  'skyscraper',
];

/** Says how a badge is earned, and leads to where the user can earn it. */
export function BadgeSheet({ isVisible, badge, onClose }) {
  const navigation = useNavigation();
  const { startDesign } = useEditorNavigation();
  const { closeThenRun, onHidden } = useModalExit(onClose);
  const { id, progress, target, awardedAt } = badge;
  const { name, description } = strings.rewards.badges[id];
  const count = text.count(progress, target);
  const action = DESIGN_BADGE_IDS.includes(id)
    ? {
        label: text.build,
        icon: 'cube-outline',
        run: () => startDesign('blocker'),
      }
    : {
        label: strings.progress.findChallenge,
        icon: 'lightbulb-on',
        run: () => navigation.popTo('Tabs', { screen: 'Challenges' }),
      };

  return (
    <Sheet
      isVisible={isVisible}
      title={name}
      onClose={onClose}
      onHidden={onHidden}
    >
      <PictureStage
        image={images.badges[id]}
        tint={awardedAt ? colors.tints.yellow : colors.tints.violet}
      />
      <View>
        <AppText variant="captionBold" color={colors.textSecondary}>
          {awardedAt ? text.howEarned : text.howToEarn}
        </AppText>
        <AppText variant="subheading">{description}</AppText>
      </View>
      {awardedAt ? (
        <Notice
          tone="success"
          icon="check-circle"
          message={text.earnedOn(dayjs(awardedAt))}
        />
      ) : (
        <>
          <View style={styles.progress}>
            <ProgressBar
              progress={progress / target}
              label={count}
              color={colors.primary}
              style={styles.bar}
            />
            <AppText variant="bodyBold">{count}</AppText>
          </View>
          <Button
            label={action.label}
            icon={action.icon}
            onPress={() => closeThenRun(action.run)}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
});
