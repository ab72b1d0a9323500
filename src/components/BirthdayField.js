import { strings } from '../translations';
import { ChoiceField } from './ChoiceField';

const text = strings.auth.birthday;
const OPTIONS = [
  { value: true, label: text.yes, icon: 'cake-variant' },
  { value: false, label: text.no, icon: 'calendar-clock' },
];

export function BirthdayField({ control }) {
  return (
    <ChoiceField
      control={control}
      name="hasHadBirthday"
      label={text.label}
      options={OPTIONS}
    />
  );
}
