import { useNavigation } from '@react-navigation/native';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { SendMazeSheet } from '../../../components/friends/SendMazeSheet';
import { BlockSheet } from '../../../components/gallery/BlockSheet';
import { ReportSheet } from '../../../components/gallery/ReportSheet';
import { OptionsSheet } from '../../../components/OptionsSheet';
import { useCanBlock } from '../../../hooks/useCanBlock';
import { useClassActions } from '../../../hooks/useClassActions';
import { strings } from '../../../translations';
import { useMazeModeration } from '../hooks/useMazeModeration';

const text = strings.mazeRun.options;
const { block, moderation, optionsTitle } = strings.sharedDesign;
const { hiding } = strings.teaching;

/** Sending the maze to a friend, its options, and the sheets that follow from them. */
export function MazeSheets({ sheets }) {
  const { subject, getSheetProps, closeSheet, replaceSheet } = sheets;
  const { id, title, author, isFeatured, permissions } = subject.maze;
  const { canReport, canModerate, canFeature, hideClassId } = permissions;
  const navigation = useNavigation();
  const { setFeatured, removeMaze } = useMazeModeration(id);
  const { setHidden } = useClassActions(hideClassId);
  const isReportable = canReport && !canModerate;
  const canBlock = useCanBlock(author, isReportable);

  const options = [
    hideClassId && {
      label: hiding.hideOption.maze,
      icon: 'eye-off',
      tone: 'info',
      onPress: () => replaceSheet('hide'),
    },
    canFeature && {
      label: isFeatured ? moderation.unfeature : moderation.feature,
      icon: isFeatured ? 'star-off' : 'star',
      tone: 'feature',
      onPress: () => closeSheet(() => setFeatured(!isFeatured)),
    },
    isReportable && {
      label: text.report,
      icon: 'flag',
      tone: 'safety',
      onPress: () => replaceSheet('report'),
    },
    canBlock && {
      label: block.open(author.displayName),
      icon: 'account-cancel',
      tone: 'safety',
      onPress: () => replaceSheet('block'),
    },
    canModerate && {
      label: text.remove,
      icon: 'shield-remove',
      tone: 'danger',
      onPress: () => replaceSheet('remove'),
    },
  ].filter(Boolean);

  return (
    <>
      {subject.timeMs && (
        <SendMazeSheet {...getSheetProps('send')} {...subject} />
      )}
      <OptionsSheet
        {...getSheetProps('options')}
        title={canModerate || hideClassId ? title : optionsTitle}
        options={options}
      />
      <ReportSheet
        {...getSheetProps('report')}
        target={{ type: 'maze', id }}
        onReported={() => navigation.goBack()}
      />
      <BlockSheet
        {...getSheetProps('block')}
        maker={author}
        onBlocked={() => navigation.goBack()}
      />
      <ConfirmSheet
        {...getSheetProps('hide')}
        text={hiding.confirmHide}
        confirmIcon="eye-off"
        onConfirm={() => setHidden({ targetType: 'maze', targetId: id }, true)}
      />
      <ConfirmSheet
        {...getSheetProps('remove')}
        text={text.confirmRemove}
        confirmIcon="shield-remove"
        onConfirm={removeMaze}
      />
    </>
  );
}
