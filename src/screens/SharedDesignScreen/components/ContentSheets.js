import { useNavigation } from '@react-navigation/native';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { BlockSheet } from '../../../components/gallery/BlockSheet';
import { ReportSheet } from '../../../components/gallery/ReportSheet';
import { OptionsSheet } from '../../../components/OptionsSheet';
import { useCanBlock } from '../../../hooks/useCanBlock';
import { useClassActions } from '../../../hooks/useClassActions';
import { strings } from '../../../translations';
import { useContentActions } from '../hooks/useContentActions';
import { CommentBubble } from './CommentRow';

const text = strings.sharedDesign;
const hidingText = strings.teaching.hiding;

function getOptionsTitle({ design, comment }) {
  if (comment) {
    return text.comments.optionsTitle;
  }
  const { canModerate, hideClassId } = design.permissions;
  return canModerate || hideClassId ? design.title : text.optionsTitle;
}

/** The options of the design or of one comment, and the sheets that follow from them. */
export function ContentSheets({ sheets }) {
  const { subject, getSheetProps, closeSheet, replaceSheet } = sheets;
  const { design, comment } = subject;
  const navigation = useNavigation();
  const actions = useContentActions(design);
  const { id, author } = comment ?? design;
  const target = { type: comment ? 'comment' : 'design', id };
  const { canModerate } = design.permissions;
  const { canReport, hideClassId } = comment ?? design.permissions;
  const classActions = useClassActions(hideClassId);
  const canBlock = useCanBlock(author, canReport && !canModerate);
  const preview = comment && <CommentBubble comment={comment} />;

  const options = [
    hideClassId && {
      label: hidingText.hideOption[target.type],
      icon: 'eye-off',
      tone: 'info',
      onPress: () => replaceSheet('hide'),
    },
    canModerate &&
      !comment && {
        label: text.moderation[design.isFeatured ? 'unfeature' : 'feature'],
        icon: design.isFeatured ? 'star-off' : 'star',
        tone: 'feature',
        onPress: () =>
          closeSheet(() => actions.setFeatured(!design.isFeatured)),
      },
    canReport &&
      !canModerate && {
        label: text.report.open[target.type],
        icon: 'flag',
        tone: 'safety',
        onPress: () => replaceSheet('report'),
      },
    canBlock && {
      label: text.block.open(author.displayName),
      icon: 'account-cancel',
      tone: 'safety',
      onPress: () => replaceSheet('block'),
    },
    comment?.canDelete && {
      label: text.comments.delete,
      icon: 'trash-can-outline',
      tone: 'danger',
      onPress: () => replaceSheet('delete'),
    },
    canModerate && {
      label: text.moderation.remove[target.type],
      icon: 'shield-remove',
      tone: 'danger',
      onPress: () => replaceSheet('remove'),
    },
  ].filter(Boolean);

  return (
    <>
      <OptionsSheet
        {...getSheetProps('options')}
        title={getOptionsTitle(subject)}
        options={options}
      >
        {preview}
      </OptionsSheet>
      <ReportSheet
        {...getSheetProps('report')}
        target={target}
        onReported={() => !comment && navigation.goBack()}
      />
      <BlockSheet
        {...getSheetProps('block')}
        maker={author}
        onBlocked={() => author.id === design.author.id && navigation.goBack()}
      />
      <ConfirmSheet
        {...getSheetProps('delete')}
        text={text.comments.confirmDelete}
        confirmIcon="trash-can-outline"
        onConfirm={() => actions.deleteComment(id)}
      >
        {preview}
      </ConfirmSheet>
      <ConfirmSheet
        {...getSheetProps('hide')}
        text={hidingText.confirmHide}
        confirmIcon="eye-off"
        onConfirm={() =>
          classActions.setHidden(
            { targetType: target.type, targetId: id },
            true,
          )
        }
      >
        {preview}
      </ConfirmSheet>
      <ConfirmSheet
        {...getSheetProps('remove')}
        text={text.moderation.confirmRemove[target.type]}
        confirmIcon="shield-remove"
        onConfirm={() => actions.removeTarget(target)}
      >
        {preview}
      </ConfirmSheet>
    </>
  );
}
