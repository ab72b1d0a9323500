import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { getAuditLogQuery } from '../../api/admin';
import { images } from '../../assets';
import { AppText } from '../../components/AppText';
import { TitledPage } from '../../components/assignments/TitledPage';
import { Button } from '../../components/Button';
import { FilterPill } from '../../components/FilterPill';
import { MessageState } from '../../components/MessageState';
import { PagedList } from '../../components/PagedList';
import { RowSkeletons } from '../../components/teaching/QueryFallback';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useUserServices } from '../../hooks/useUserServices';
import { colors, spacing } from '../../theme';
import { strings } from '../../translations';
import { AuditRow } from './AuditRow';

const text = strings.admin.audit;

/** With a `maker` param, lists only the actions by that user or on their account. */
export function AuditLogScreen({ route }) {
  const maker = route.params?.maker;
  const [category, setCategory] = useState('all');
  const isFiltered = category !== 'all';
  const list = usePagedQuery(
    getAuditLogQuery(useUserServices(), {
      userId: maker?.id,
      category: isFiltered ? category : undefined,
    }),
    'entries',
  );

  return (
    <TitledPage title={text.title}>
      {maker && (
        <AppText variant="subheading" align="center" style={styles.subject}>
          {text.about(maker.displayName)}
        </AppText>
      )}
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={text.filter}
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.filters}
      >
        {Object.entries(text.categories).map(([id, title]) => (
          <FilterPill
            key={id}
            role="radio"
            title={title}
            isSelected={id === category}
            onPress={() => setCategory(id)}
          />
        ))}
      </ScrollView>
      <PagedList
        list={list}
        text={text}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AuditRow entry={item} />}
        skeleton={<RowSkeletons rowHeight={80} />}
        emptyState={
          <MessageState
            image={images.designSteps.define}
            tint={colors.tints.violet}
            title={text.empty.title}
            message={text.empty.message}
          >
            {isFiltered && (
              <Button
                icon="filter-off"
                label={text.empty.action}
                onPress={() => setCategory('all')}
              />
            )}
          </MessageState>
        }
      />
    </TitledPage>
  );
}

const styles = StyleSheet.create({
  subject: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  scroller: { flexGrow: 0, flexShrink: 0, marginTop: spacing.sm },
  filters: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
