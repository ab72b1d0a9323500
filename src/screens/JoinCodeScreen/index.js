import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Gradient } from '../../components/Gradient';
import { IconButton } from '../../components/IconButton';
import { AsyncButton } from '../../components/teaching/AsyncButton';
import { JoiningNotice } from '../../components/teaching/JoiningNotice';
import { useClassActions } from '../../hooks/useClassActions';
import { useClass, useClassStudents } from '../../hooks/useClasses';
import { colors, sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { CodeTiles } from './components/CodeTiles';
import { JoinedMakers } from './components/JoinedMakers';
import { JoinSteps } from './components/JoinSteps';

/** The join code for a projector. The whole class sees it, so it shows no private label. */
export function JoinCodeScreen({ navigation, route }) {
  const { classId } = route.params;
  const insets = useSafeAreaInsets();
  const { schoolClass } = useClass(classId);
  const { students } = useClassStudents(classId);
  const actions = useClassActions(classId);
  const top = insets.top + spacing.sm;

  return (
    <Gradient direction="diagonal" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      {schoolClass && (
        <ScrollView
          contentContainerStyle={[
            styles.content,
            {
              paddingTop: top + sizes.touchTarget,
              paddingBottom: insets.bottom + spacing.xl,
            },
          ]}
        >
          <AppText
            role="heading"
            variant="title"
            color={colors.textInverse}
            align="center"
          >
            {schoolClass.name}
          </AppText>
          <CodeTiles
            code={schoolClass.joinCode}
            isDimmed={!schoolClass.isJoiningOpen}
          />
          {schoolClass.isJoiningOpen ? (
            <JoinSteps />
          ) : (
            <View style={styles.closedPanel}>
              <JoiningNotice schoolClass={schoolClass} />
              <AsyncButton
                variant="xp"
                icon="lock-open-variant"
                label={strings.teaching.joining.open}
                onPress={() => actions.setJoiningOpen(true)}
              />
            </View>
          )}
          {students && schoolClass.isJoiningOpen && (
            <JoinedMakers students={students} />
          )}
        </ScrollView>
      )}
      <IconButton
        icon="close"
        label={strings.common.close}
        onPress={navigation.goBack}
        style={[styles.closeButton, { top, left: insets.left + spacing.lg }]}
      />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  closedPanel: {
    width: '100%',
    maxWidth: sizes.panelMaxWidth,
    gap: spacing.md,
  },
  closeButton: { position: 'absolute' },
});
