import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { PictureSlots } from '../../../components/classAccounts/PictureSlots';
import { Notice } from '../../../components/Notice';
import { Skeleton } from '../../../components/Skeleton';
import { AsyncButton } from '../../../components/teaching/AsyncButton';
import { isLoginDelayed } from '../../../components/teaching/describeStudent';
import { formatLoginCode } from '../../../config/classCodes';
import { useClassActions } from '../../../hooks/useClassActions';
import { useClass, useSignInPictures } from '../../../hooks/useClasses';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.teaching.signInHelp;

function CurrentPictures({ classId, userId }) {
  const { pictureIds, error, refresh } = useSignInPictures(classId, userId);
  if (pictureIds) {
    return <PictureSlots pictureIds={pictureIds} />;
  }
  if (pictureIds === null) {
    return <AppText align="center">{text.needsReset}</AppText>;
  }
  return error ? (
    <Button
      isCompact
      variant="secondary"
      icon="refresh"
      label={strings.common.tryAgain}
      onPress={refresh}
    />
  ) : (
    <Skeleton style={styles.pictureSkeleton} />
  );
}

/** Confirms in place, so that the new pictures appear in the sheet that is already open. */
function ResetControls({ onReset }) {
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isConfirming) {
    return (
      <Button
        variant="secondary"
        icon="autorenew"
        label={text.reset}
        onPress={() => setIsConfirming(true)}
      />
    );
  }
  return (
    <>
      <Notice icon="alert" message={text.confirmReset.message} />
      <AsyncButton
        variant="danger"
        icon="autorenew"
        label={text.confirmReset.confirm}
        onPress={() => onReset().then(() => setIsConfirming(false))}
      />
      <Button
        variant="secondary"
        label={text.confirmReset.cancel}
        onPress={() => setIsConfirming(false)}
      />
    </>
  );
}

/** What a class account needs to sign in on a new device. */
export function SignInHelp({ classId, student }) {
  const actions = useClassActions(classId);
  const { schoolClass } = useClass(classId);

  if (!student.loginCode) {
    return (
      <Notice
        icon="lock"
        message={
          schoolClass?.isArchived ? text.archived : text.managedElsewhere
        }
      />
    );
  }
  return (
    <>
      {isLoginDelayed(student) && (
        <>
          <Notice icon="lock" message={text.delayed} />
          <AsyncButton
            icon="lock-open-variant"
            label={text.clearDelay}
            onPress={() => actions.clearLoginDelay(student)}
          />
        </>
      )}
      <View style={styles.card}>
        <AppText variant="captionBold" color={colors.textSecondary}>
          {strings.classAccounts.loginCode.label}
        </AppText>
        <AppText
          variant="title"
          aria-label={[...student.loginCode].join(' ')}
          style={styles.code}
        >
          {formatLoginCode(student.loginCode)}
        </AppText>
        <AppText
          variant="captionBold"
          color={colors.textSecondary}
          style={styles.picturesTitle}
        >
          {text.pictures}
        </AppText>
        <CurrentPictures classId={classId} userId={student.id} />
      </View>
      <ResetControls onReset={() => actions.resetPictures(student)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.tints.violet,
  },
  code: { letterSpacing: 3 },
  picturesTitle: { marginVertical: spacing.md },
  pictureSkeleton: { width: 240, height: 72 },
});
