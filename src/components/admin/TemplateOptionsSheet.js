import { useNavigation } from '@react-navigation/native';
import { strings } from '../../translations';
import { OptionsSheet } from '../OptionsSheet';

const text = strings.admin.library;

/** The sheet named `options` of `sheets`: an optional `mainOption`, then preview, edit and copy. */
export function TemplateOptionsSheet({
  sheets,
  template,
  date,
  mainOption,
  children,
}) {
  const navigation = useNavigation();
  const options = [
    mainOption && { tone: 'feature', ...mainOption },
    {
      label: text.preview,
      icon: 'eye',
      tone: 'info',
      onPress: () =>
        navigation.navigate('ChallengePreview', { template, date }),
    },
    {
      label: text.edit,
      icon: 'pencil',
      tone: 'safety',
      onPress: () => navigation.navigate('EditChallenge', { template }),
    },
    {
      label: text.copy,
      icon: 'content-copy',
      tone: 'info',
      onPress: () =>
        navigation.navigate('EditChallenge', { original: template }),
    },
  ].filter(Boolean);

  return (
    <OptionsSheet
      {...sheets.getSheetProps('options')}
      title={template.title}
      options={options.map(option => ({
        ...option,
        onPress: () => sheets.closeSheet(option.onPress),
      }))}
    >
      {children}
    </OptionsSheet>
  );
}
