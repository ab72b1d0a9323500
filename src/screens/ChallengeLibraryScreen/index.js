import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTemplatesQuery, putCalendarDay } from '../../api/admin';
import { images } from '../../assets';
import { ReplacementNotice } from '../../components/admin/ReplacementNotice';
import { TemplateOptionsSheet } from '../../components/admin/TemplateOptionsSheet';
import { TemplateSummaryRow } from '../../components/admin/TemplateSummaryRow';
import {
  useAdminQuery,
  useAdminWrite,
} from '../../components/admin/useAdminQuery';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { MessageState } from '../../components/MessageState';
import { PagedList } from '../../components/PagedList';
import { runWithToast } from '../../components/runWithToast';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { RowSkeletons } from '../../components/teaching/QueryFallback';
import { useNamedSheets } from '../../hooks/useNamedSheets';
import { spacing } from '../../theme';
import { strings } from '../../translations';

const text = strings.admin.library;

function isMatch({ title, curriculumTag, module, difficulty }, search) {
  const searchableText = [
    title,
    curriculumTag,
    strings.common.modules[module],
    strings.challenges.difficulties[difficulty],
  ].join(' ');
  return search
    .toLowerCase()
    .split(/\s+/)
    .every(word => searchableText.toLowerCase().includes(word));
}

/** Every template. With the calendar's `day` as a param, one can be scheduled on it. */
export function ChallengeLibraryScreen({ navigation, route }) {
  const { day } = route.params;
  const { data: templates = [], ...status } = useAdminQuery(getTemplatesQuery);
  const sendWrite = useAdminWrite();
  const sheets = useNamedSheets();
  const [search, setSearch] = useState('');
  const createChallenge = () => navigation.navigate('EditChallenge', { day });

  function scheduleTemplate(template) {
    return runWithToast(text.scheduled(day.date), async () => {
      await sendWrite(client => putCalendarDay(client, day.date, template.id));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    });
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader
        title={day ? text.titleFor(day.date) : text.title}
        onBack={navigation.goBack}
        footer={
          <SearchField
            label={text.search}
            value={search}
            onChangeText={setSearch}
            style={styles.search}
          />
        }
      >
        <IconButton icon="plus" label={text.create} onPress={createChallenge} />
      </ScreenHeader>
      <PagedList
        list={{
          ...status,
          items: templates.filter(template => isMatch(template, search)),
          hasMore: false,
        }}
        text={text}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <TemplateSummaryRow
            template={item}
            caption={item.isEdited ? text.edited : null}
            onPress={() => sheets.openSheet('options', item)}
          />
        )}
        skeleton={<RowSkeletons rowHeight={84} />}
        emptyState={
          <MessageState image={images.noResults} {...text.noMatch}>
            <Button icon="plus" label={text.create} onPress={createChallenge} />
          </MessageState>
        }
      />
      {sheets.subject && (
        <TemplateOptionsSheet
          sheets={sheets}
          template={sheets.subject}
          date={day?.date}
          mainOption={
            day && {
              label: text.schedule(day.date),
              icon: 'calendar-check',
              onPress: () => scheduleTemplate(sheets.subject),
            }
          }
        >
          <ReplacementNotice day={day} />
        </TemplateOptionsSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  search: { marginTop: spacing.sm },
});
