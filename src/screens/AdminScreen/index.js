import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { Image, StyleSheet, View } from 'react-native';
import { getOverviewQuery } from '../../api/admin';
import { images } from '../../assets';
import { AppText } from '../../components/AppText';
import { CardGrid } from '../../components/assignments/CardGrid';
import { ScrollPage } from '../../components/assignments/ScrollPage';
import { TitledPage } from '../../components/assignments/TitledPage';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { useQueryStatus } from '../../hooks/useQueryStatus';
import { useUserServices } from '../../hooks/useUserServices';
import { useWaitingCount } from '../../hooks/useWaitingCount';
import { colors, radii, shadows, spacing } from '../../theme';
import { strings } from '../../translations';

const text = strings.admin.home;
const { blue, green, orange, violet, yellow } = colors.tints;
const AREAS = [
  {
    id: 'reports',
    routeName: 'Moderation',
    image: images.communityRules,
    tint: orange,
  },
  {
    id: 'competitions',
    routeName: 'Competitions',
    image: images.trophy,
    tint: yellow,
  },
  {
    id: 'calendar',
    routeName: 'ChallengeCalendar',
    image: images.designSteps.ideate,
    tint: blue,
  },
  {
    id: 'accounts',
    routeName: 'AdminAccounts',
    image: images.classmates,
    tint: green,
  },
  {
    id: 'audit',
    routeName: 'AuditLog',
    image: images.designSteps.define,
    tint: violet,
  },
];

function AreaCard({ area: { id, image, tint }, status, onPress }) {
  const { title, label = title, message } = text[id];
  return (
    <PressableScale
      label={label}
      accessibilityHint={status || message}
      pressedScale={0.97}
      onPress={onPress}
      style={styles.card}
    >
      <View style={[styles.tile, { backgroundColor: tint }]}>
        <Image source={image} resizeMode="contain" style={styles.image} />
      </View>
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {message}
        </AppText>
        {status && <Chip tone="warning" label={status} style={styles.chip} />}
      </View>
      <Icon name="chevron-right" size={24} color={colors.textSecondary} />
    </PressableScale>
  );
}

export function AdminScreen({ navigation }) {
  const waitingCount = useWaitingCount();
  const overviewQuery = useQuery({
    ...getOverviewQuery(useUserServices()),
    subscribed: useIsFocused(),
  });
  const { refresh } = useQueryStatus(overviewQuery);
  const { judgingCount, suspendedCount } = overviewQuery.data ?? {};
  const statuses = {
    reports: waitingCount > 0 && strings.moderation.waitingCount(waitingCount),
    competitions: judgingCount > 0 && text.judgingCount(judgingCount),
    accounts: suspendedCount > 0 && text.suspendedCount(suspendedCount),
  };

  return (
    <TitledPage title={text.title}>
      <ScrollPage onRefresh={refresh}>
        <CardGrid>
          {AREAS.map(area => (
            <AreaCard
              key={area.id}
              area={area}
              status={statuses[area.id]}
              onPress={() => navigation.navigate(area.routeName)}
            />
          ))}
        </CardGrid>
      </ScrollPage>
    </TitledPage>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 112,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  tile: {
    width: 108,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.card,
    borderBottomLeftRadius: radii.card,
  },
  image: { width: 96, height: 96 },
  text: { flex: 1, paddingVertical: spacing.md, paddingLeft: spacing.md },
  chip: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
