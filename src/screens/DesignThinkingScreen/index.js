import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { DESIGN_STEPS } from '../../config/designSteps';
import { colors, sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { StepExplanation } from './components/StepExplanation';

const text = strings.challenges.designThinking;

export function DesignThinkingScreen() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      <ScreenHeader title={text.title} onBack={navigation.goBack} />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <AppText color={colors.textSecondary}>{text.introduction}</AppText>
        <View>
          {DESIGN_STEPS.map((step, index) => (
            <StepExplanation key={step.id} step={step} index={index} />
          ))}
        </View>
        <Notice
          tone="success"
          icon="autorenew"
          title={text.repeat.title}
          message={text.repeat.message}
        />
        <Button
          label={text.action}
          icon="lightbulb-on"
          onPress={() => navigation.popTo('Tabs', { screen: 'Challenges' })}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    width: '100%',
    maxWidth: sizes.tabletMinWidth,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
});
