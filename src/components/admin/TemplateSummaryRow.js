import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { TemplateRow } from '../assignments/TemplateRow';

/** A template with its module, difficulty and XP. `note` follows them. */
export function TemplateSummaryRow({ template, caption, note, onPress }) {
  const facts = [
    strings.common.modules[template.module],
    strings.challenges.difficulties[template.difficulty],
    strings.challenges.xpReward(template.xpReward),
    note,
  ].filter(Boolean);
  return (
    <TemplateRow
      template={template}
      caption={caption}
      label={[caption, template.title, ...facts].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <AppText variant="caption" color={colors.textSecondary}>
        {facts.join(' · ')}
      </AppText>
    </TemplateRow>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 1 } });
