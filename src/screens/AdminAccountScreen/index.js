import { StyleSheet, View } from 'react-native';
import { deleteSuspension, getAccountQuery } from '../../api/admin';
import {
  useAdminQuery,
  useAdminWrite,
} from '../../components/admin/useAdminQuery';
import { QueryFallback } from '../../components/teaching/QueryFallback';
import { ScrollPage } from '../../components/assignments/ScrollPage';
import { TitledPage } from '../../components/assignments/TitledPage';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { runWithToast } from '../../components/runWithToast';
import { Sheet } from '../../components/Sheet';
import { AsyncButton } from '../../components/teaching/AsyncButton';
import { useNamedSheets } from '../../hooks/useNamedSheets';
import { sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { AccountCard } from './AccountCard';
import { ResetPicturesForm } from './ResetPicturesForm';
import { SuspendForm } from './SuspendForm';

const text = strings.admin.account;

export function AdminAccountScreen({ navigation, route }) {
  const { userId } = route.params;
  const { data: account, ...status } = useAdminQuery(getAccountQuery, userId);
  const sendWrite = useAdminWrite();
  const { openSheet, closeSheet, getSheetProps } = useNamedSheets();

  if (!account) {
    return (
      <TitledPage title={text.title}>
        <QueryFallback
          query={status}
          errorText={strings.admin.accounts.error}
          missingText={text.missing}
        />
      </TitledPage>
    );
  }

  const { maker, suspension, canSuspend, canResetPictures } = account;
  const footer = suspension ? (
    <AsyncButton
      icon="play-circle"
      label={text.lift}
      onPress={() =>
        runWithToast(text.liftedToast, () =>
          sendWrite(client => deleteSuspension(client, userId)),
        )
      }
    />
  ) : (
    <Button
      variant="danger"
      icon="pause-circle"
      label={text.suspend}
      onPress={() => openSheet('suspend')}
    />
  );

  return (
    <TitledPage title={text.title}>
      <ScrollPage onRefresh={status.refresh} footer={canSuspend && footer}>
        <View style={styles.column}>
          {suspension && (
            <Notice
              icon="pause-circle"
              title={text.suspendedSince(suspension.createdAt)}
              message={text.reasons[suspension.reason]}
            />
          )}
          <AccountCard account={account} />
          <Button
            variant="secondary"
            icon="image-multiple"
            label={text.openProfile}
            onPress={() => navigation.navigate('Maker', { makerId: userId })}
          />
          <Button
            variant="secondary"
            icon="history"
            label={text.openHistory}
            onPress={() => navigation.navigate('AuditLog', { maker })}
          />
          {canResetPictures && (
            <Button
              variant="secondary"
              icon="key-variant"
              label={text.resetPictures}
              onPress={() => openSheet('pictures')}
            />
          )}
          {account.accountType === 'class' && !canResetPictures && (
            <Notice tone="info" icon="school" message={text.hasTeacher} />
          )}
        </View>
      </ScrollPage>
      <Sheet
        {...getSheetProps('suspend')}
        title={text.suspendTitle(maker.displayName)}
      >
        <SuspendForm userId={userId} onDone={() => closeSheet()} />
      </Sheet>
      <Sheet {...getSheetProps('pictures')} title={text.resetPictures}>
        <ResetPicturesForm userId={userId} />
      </Sheet>
    </TitledPage>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.tabletMinWidth,
    alignSelf: 'center',
    gap: spacing.md,
  },
});
