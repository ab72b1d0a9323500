import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAccountsQuery } from '../../api/admin';
import { images } from '../../assets';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { HeroAvatar } from '../../components/HeroAvatar';
import { Icon } from '../../components/Icon';
import { MessageState } from '../../components/MessageState';
import { PagedList } from '../../components/PagedList';
import { PressableScale } from '../../components/PressableScale';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { RowSkeletons } from '../../components/teaching/QueryFallback';
import { useDebouncedText } from '../../hooks/useDebouncedText';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useUserServices } from '../../hooks/useUserServices';
import { colors, radii, shadows, spacing } from '../../theme';
import { strings } from '../../translations';

const text = strings.admin.accounts;
const MAX_EMAIL_LENGTH = 254;

function AccountRow({
  account: { maker, role, email, friendCode, suspension },
  onPress,
}) {
  const details = email
    ? `${strings.admin.roles[role]} · ${email}`
    : `${text.classAccount} · ${friendCode}`;
  return (
    <PressableScale
      label={[maker.displayName, details, suspension && text.suspended]
        .filter(Boolean)
        .join(', ')}
      pressedScale={0.97}
      onPress={onPress}
      style={styles.row}
    >
      <HeroAvatar maker={maker} size={48} />
      <View style={styles.flexible}>
        <AppText variant="subheading" numberOfLines={1}>
          {maker.displayName}
        </AppText>
        <AppText
          variant="caption"
          color={colors.textSecondary}
          numberOfLines={1}
        >
          {details}
        </AppText>
      </View>
      {suspension ? (
        <View>
          <Chip tone="warning" label={text.suspended} />
        </View>
      ) : (
        <Icon name="chevron-right" color={colors.textSecondary} />
      )}
    </PressableScale>
  );
}

/** Lists the matches of a search, or without one the suspended accounts. */
export function AdminAccountsScreen({ navigation }) {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedText(searchText.trim());
  const list = usePagedQuery(
    getAccountsQuery(useUserServices(), search),
    'accounts',
  );

  return (
    <View style={styles.flexible}>
      <ScreenHeader
        title={text.title}
        onBack={navigation.goBack}
        footer={
          <SearchField
            label={text.search}
            maxLength={MAX_EMAIL_LENGTH}
            value={searchText}
            onChangeText={setSearchText}
            style={styles.search}
          />
        }
      />
      <PagedList
        list={list}
        text={text}
        keyExtractor={({ maker }) => maker.id}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <AccountRow
            account={item}
            onPress={() =>
              navigation.navigate('AdminAccount', { userId: item.maker.id })
            }
          />
        )}
        skeleton={<RowSkeletons rowHeight={72} />}
        emptyState={
          search ? (
            <MessageState image={images.noResults} {...text.noMatch} />
          ) : (
            <MessageState
              image={images.classmates}
              tint={colors.tints.green}
              {...text.empty}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  search: { marginTop: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});
