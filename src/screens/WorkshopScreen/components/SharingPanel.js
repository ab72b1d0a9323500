import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FieldMessage } from '../../../components/FieldMessage';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { getShareStateStyle } from '../../../components/library/shareStateStyles';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { listActiveClasses } from '../../../services/classes/memberships';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.workshop.sharing;

const ACTIONS = {
  share: { icon: 'share-variant', handlerName: 'onShare' },
  update: { icon: 'update', handlerName: 'onShare' },
  editDetails: { icon: 'text-box-edit-outline', handlerName: 'onShare' },
  view: { icon: 'image-multiple', handlerName: 'onView' },
  hide: { icon: 'eye-off-outline', handlerName: 'onHide' },
  cancel: { icon: 'close', handlerName: 'onHide' },
  unhide: { icon: 'share-variant', handlerName: 'onUnhide' },
};

function describeState({ status, sharing }, user) {
  const { state, hasUnsharedChanges, canUnhide, classId, failure } = sharing;
  const audienceText = classId
    ? strings.classroom.sharedWithClass
    : { message: text.shared };
  const hasUpdate = hasUnsharedChanges || failure?.action === 'publish';
  switch (state) {
    case 'shared':
      return hasUpdate
        ? {
            ...audienceText,
            message: text.changed,
            actionIds: ['update', 'view', 'hide'],
          }
        : { ...audienceText, actionIds: ['view', 'editDetails', 'hide'] };
    case 'hidden':
      if (!canUnhide) {
        const { title, message } = strings.classroom.share.hiddenByTeacher;
        return { title, message, actionIds: [] };
      }
      if (
        classId &&
        !listActiveClasses(user).some(({ id }) => id === classId)
      ) {
        return {
          message: strings.classroom.sharedWithFormerClass,
          actionIds: ['share'],
        };
      }
      return hasUpdate
        ? { message: text.hiddenChanged, actionIds: ['unhide', 'update'] }
        : { message: text.hidden, actionIds: ['unhide'] };
    case 'removed':
      return { message: strings.share.removed.message, actionIds: [] };
    case 'waiting':
      return {
        message: text.waiting,
        actionIds: ['editDetails', status === 'shared' ? 'hide' : 'cancel'],
      };
    case 'hiding':
      return { message: text.hiding, actionIds: ['unhide'] };
    default:
      return { message: text.draft, actionIds: ['share'] };
  }
}

/** Says who can see a design, and offers what its owner can do about that. */
export function SharingPanel({ design, ...handlers }) {
  const user = useCurrentUser();
  const { state, failure } = design.sharing;
  const { icon, tint, color } = getShareStateStyle(design.sharing);
  const {
    title = text.titles[state],
    message,
    actionIds,
  } = describeState(design, user);

  return (
    <View style={[styles.panel, { backgroundColor: tint }]}>
      <View style={styles.header}>
        <View style={styles.disc}>
          <Icon name={icon} size={24} color={color} />
        </View>
        <View style={styles.text}>
          <AppText variant="subheading">{title}</AppText>
          <AppText variant="caption">{message}</AppText>
        </View>
      </View>
      {failure && (
        <View style={styles.failure}>
          <View style={styles.text}>
            <FieldMessage error={failure.userMessage} />
          </View>
          <IconButton
            isPlain
            icon="close"
            label={text.dismissFailure}
            color={colors.textSecondary}
            onPress={handlers.onDismissFailure}
          />
        </View>
      )}
      {actionIds.length > 0 && (
        <View style={styles.actions}>
          {actionIds.map((actionId, index) => (
            <Button
              key={actionId}
              isCompact
              variant="secondary"
              icon={ACTIONS[actionId].icon}
              label={text[actionId]}
              onPress={handlers[ACTIONS[actionId].handlerName]}
              style={index === 0 ? styles.mainAction : styles.action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.md, borderRadius: radii.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disc: {
    width: 44,
    height: 44,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  mainAction: { width: '100%' },
  action: { flexGrow: 1 },
});
