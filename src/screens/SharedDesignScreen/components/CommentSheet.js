import Joi from 'joi';
import { describeRequestFailure } from '../../../api/describeRequestFailure';
import { Button } from '../../../components/Button';
import {
  CommunityRules,
  RULES_SETTING,
} from '../../../components/share/CommunityRules';
import { Sheet } from '../../../components/Sheet';
import { MAX_COMMENT_LENGTH } from '../../../config/limits';
import { useApiForm } from '../../../hooks/useApiForm';
import { useSetting } from '../../../hooks/useSetting';
import { strings } from '../../../translations';
import { createTextSchema } from '../../../validation/createTextSchema';
import { CommentField } from './CommentField';

const text = strings.sharedDesign.comments;

const schema = Joi.object({
  body: createTextSchema({
    maxLength: MAX_COMMENT_LENGTH,
    tooShortMessage: text.emptyBody,
    tooLongMessage: text.tooLong(MAX_COMMENT_LENGTH),
  }),
});

/** Free text, after the community rules the first time. Closing keeps the text as a draft. */
export function CommentSheet({
  designId,
  postComment,
  onClose,
  ...sheetProps
}) {
  const [hasAcceptedRules, setHasAcceptedRules] = useSetting(RULES_SETTING);
  const [draft, setDraft] = useSetting('commentDraft');
  const hasDraft = draft?.designId === designId;
  const { control, reset, getValues, formState, submitForm, submitError } =
    useApiForm({
      schema,
      defaultValues: { body: hasDraft ? draft.body : '' },
      sendValues: sendComment,
    });
  const { isSubmitting } = formState;

  async function sendComment(content) {
    try {
      await postComment(content);
    } catch (error) {
      throw Object.assign(error, {
        userMessage: describeRequestFailure(error),
      });
    }
    onClose();
    reset({ body: '' });
    if (hasDraft) {
      setDraft(null);
    }
  }

  function closeWithDraft() {
    const body = getValues('body');
    if (body || hasDraft) {
      setDraft({ designId, body });
    }
    onClose();
  }

  const acceptButton = (
    <Button
      icon="hand-heart"
      label={strings.share.rules.accept}
      onPress={() => setHasAcceptedRules(true)}
    />
  );

  return (
    <Sheet
      title={hasAcceptedRules ? text.writeLabel : text.rulesTitle}
      onClose={() => !isSubmitting && closeWithDraft()}
      footer={!hasAcceptedRules && acceptButton}
      {...sheetProps}
    >
      {hasAcceptedRules ? (
        <CommentField
          control={control}
          submitError={submitError}
          onSubmit={submitForm}
        />
      ) : (
        <CommunityRules />
      )}
    </Sheet>
  );
}
