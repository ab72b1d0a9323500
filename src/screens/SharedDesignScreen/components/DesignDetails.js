import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { GalleryStrip } from '../../../components/gallery/GalleryStrip';
import { MakerLink } from '../../../components/gallery/MakerLink';
import { Notice } from '../../../components/Notice';
import { PressableScale } from '../../../components/PressableScale';
import { useRelativeTime } from '../../../hooks/useRelativeTime';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { colors, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { getTextDirectionStyle } from '../getTextDirectionStyle';
import { CreditLink } from './CreditLink';
import { DesignActions } from './DesignActions';

const text = strings.sharedDesign;

const formatSize = ({ x, y, z }) =>
  strings.editor.size([x, y, z].map(value => Math.round(value * 10) / 10));

function formatMakerCaption({ level }, age) {
  return level ? `${strings.common.level(level)} · ${age}` : age;
}

function TagLinks({ tags }) {
  const navigation = useNavigation();
  return (
    <View style={styles.tags}>
      {tags.map(tag => (
        <PressableScale
          key={tag}
          label={text.findTag(tag)}
          onPress={() =>
            navigation.popTo('Tabs', { screen: 'Gallery', params: { tag } })
          }
          style={styles.tag}
        >
          <Chip tone="info" label={text.tag(tag)} />
        </PressableScale>
      ))}
    </View>
  );
}

/** Everything between the viewer and the comments. */
export function DesignDetails({ design }) {
  const navigation = useNavigation();
  const { isOffline } = useSyncStatus();
  const age = useRelativeTime(design.sharedAt);
  const { id, title, description, tags, remixOf, remixCount, challenge } =
    design;
  const pushScreen = (name, params) =>
    navigation.dispatch(StackActions.push(name, params));

  return (
    <View style={styles.details}>
      <View>
        <AppText
          role="heading"
          variant="title"
          style={getTextDirectionStyle(title)}
        >
          {title}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {formatSize(design.boundsMm)}
        </AppText>
      </View>
      <View style={styles.makerRow}>
        <MakerLink
          maker={design.author}
          caption={formatMakerCaption(design.author, age)}
          style={styles.makerLink}
        />
        {design.isFeatured && (
          <Chip tone="xp" icon="star" label={text.featured} />
        )}
      </View>
      {isOffline && (
        <Notice
          icon="cloud-off-outline"
          title={strings.common.offlineTitle}
          message={text.offline}
        />
      )}
      <DesignActions design={design} />
      {description ? (
        <AppText style={getTextDirectionStyle(description)}>
          {description}
        </AppText>
      ) : null}
      {tags.length > 0 && <TagLinks tags={tags} />}
      {remixOf && (
        <CreditLink
          icon="source-fork"
          tint={colors.tints.violet}
          color={colors.modules.shaper}
          caption={text.remixOf}
          title={text.original(remixOf.title, remixOf.author.displayName)}
          onPress={
            remixOf.id &&
            (() => pushScreen('SharedDesign', { designId: remixOf.id }))
          }
        />
      )}
      {challenge && (
        <CreditLink
          icon="lightbulb-on"
          tint={colors.tints.yellow}
          color={colors.accentText}
          caption={text.challenge}
          title={challenge.title}
          onPress={() => pushScreen('Challenge', { challengeId: challenge.id })}
        />
      )}
      {remixCount > 0 && (
        <GalleryStrip
          filters={{ remixOfId: id }}
          title={text.remixes(remixCount)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingTop: spacing.lg },
  makerRow: {
    marginVertical: -spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  makerLink: { flexShrink: 1 },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  tag: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget - spacing.xs,
    justifyContent: 'center',
  },
});
