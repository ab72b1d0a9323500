import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { describeRequestFailure } from '../../api/describeRequestFailure';
import { createReport } from '../../api/safety';
import { images } from '../../assets';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useUserServices } from '../../hooks/useUserServices';
import {
  evictComments,
  evictDesign,
  evictEntries,
  evictMazes,
} from '../../services/gallery/evictContent';
import { colors } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { ReasonPicker } from './ReasonPicker';

const text = strings.sharedDesign.report;

const EVICTORS_BY_TYPE = {
  entry: evictEntries,
  design: evictDesign,
  comment: (queryClient, services, commentId) =>
    evictComments(queryClient, services, ({ id }) => id === commentId),
  maze: evictMazes,
};

function ThankYou() {
  useAnnouncement(text.thanksTitle);
  return (
    <>
      <Image source={images.allClear} resizeMode="contain" style={styles.art} />
      <AppText align="center">{text.thanksMessage}</AppText>
      <Notice tone="info" icon="account-heart" message={text.thanksAdvice} />
    </>
  );
}

/**
 * Asks for a reason, reports `target` and evicts it from the cache. `onReported` runs once the
 * sheet has hidden, so it may remove the screen.
 *
 * @param {{ type: 'design' | 'comment' | 'maze' | 'entry', id: string }} props.target
 */
export function ReportSheet({
  target,
  isVisible,
  onClose,
  onHidden,
  onReported,
}) {
  const services = useUserServices();
  const queryClient = useQueryClient();
  const [reason, setReason] = useState(null);
  const report = useMutation({
    mutationFn: () =>
      createReport(services.client, {
        targetType: target.type,
        targetId: target.id,
        reason,
      }).catch(error => {
        // The target was deleted first, which leaves the reporter nothing to correct.
        if (error.code !== 'not_found') {
          throw error;
        }
      }),
    onSuccess: () =>
      EVICTORS_BY_TYPE[target.type](queryClient, services, target.id),
  });

  function handleHidden() {
    setReason(null);
    report.reset();
    onHidden?.();
    if (report.isSuccess) {
      onReported?.();
    }
  }

  const footer = report.isSuccess ? (
    <Button icon="check" label={text.done} onPress={onClose} />
  ) : (
    <>
      {report.isError && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={describeRequestFailure(report.error)}
        />
      )}
      <Button
        icon="flag"
        label={text.submit}
        isDisabled={!reason}
        isLoading={report.isPending}
        onPress={() => report.mutate()}
      />
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={report.isSuccess ? text.thanksTitle : text.title}
      onClose={() => !report.isPending && onClose()}
      onHidden={handleHidden}
      footer={footer}
    >
      {report.isSuccess ? (
        <ThankYou />
      ) : (
        <>
          <AppText color={colors.textSecondary}>{text.message}</AppText>
          <ReasonPicker value={reason} onChange={setReason} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  art: { width: 150, height: 150, alignSelf: 'center' },
});
