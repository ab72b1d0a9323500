import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { images } from '../../assets';
import { AppText } from '../../components/AppText';
import { MessageState } from '../../components/MessageState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ActionFooter } from '../../components/teaching/ActionFooter';
import { ClassNameSheet } from '../../components/teaching/ClassNameSheet';
import {
  QueryFallback,
  StaleDataNotice,
} from '../../components/teaching/QueryFallback';
import { useCreateClass } from '../../hooks/useClassActions';
import { useClasses } from '../../hooks/useClasses';
import { useNamedSheets } from '../../hooks/useNamedSheets';
import { colors, sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { ClassCard } from './components/ClassCard';

const text = strings.teaching.classes;

function ClassList({ classes, onOpen }) {
  const renderCards = isArchived =>
    classes
      .filter(schoolClass => schoolClass.isArchived === isArchived)
      .map(schoolClass => (
        <ClassCard
          key={schoolClass.id}
          schoolClass={schoolClass}
          onPress={() => onOpen(schoolClass.id)}
        />
      ));
  const archivedCards = renderCards(true);

  return (
    <ScrollView contentContainerStyle={styles.list}>
      <StaleDataNotice />
      {renderCards(false)}
      {archivedCards.length > 0 && (
        <AppText role="heading" variant="heading" style={styles.heading}>
          {text.archived}
        </AppText>
      )}
      {archivedCards}
    </ScrollView>
  );
}

export function ClassesScreen({ navigation }) {
  const query = useClasses();
  const createClass = useCreateClass();
  const sheets = useNamedSheets();
  const createdIdRef = useRef(null);
  const openClass = classId => navigation.navigate('Class', { classId });

  function openCreatedClass() {
    if (createdIdRef.current) {
      openClass(createdIdRef.current);
      createdIdRef.current = null;
    }
  }

  function renderContent() {
    if (!query.classes) {
      return <QueryFallback query={query} rowCount={3} rowHeight={104} />;
    }
    if (query.classes.length === 0) {
      return (
        <MessageState
          image={images.classmates}
          tint={colors.tints.violet}
          title={text.emptyTitle}
          message={text.emptyMessage}
        />
      );
    }
    return <ClassList classes={query.classes} onOpen={openClass} />;
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader title={text.title} onBack={navigation.goBack} />
      {renderContent()}
      {query.classes && (
        <ActionFooter
          icon="plus"
          label={text.create}
          onPress={() => sheets.openSheet('create')}
        />
      )}
      <ClassNameSheet
        {...sheets.getSheetProps('create')}
        text={text.createSheet}
        onSubmit={async name => {
          createdIdRef.current = (await createClass(name)).id;
        }}
        onHidden={openCreatedClass}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  list: {
    width: '100%',
    maxWidth: sizes.tabletMinWidth,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  heading: { marginTop: spacing.sm },
});
