import Joi from 'joi';
import { useWatch } from 'react-hook-form';
import { describeRequestFailure } from '../../../api/describeRequestFailure';
import { Button } from '../../../components/Button';
import { ControlledTextField } from '../../../components/ControlledTextField';
import { Notice } from '../../../components/Notice';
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
  const { control, reset, formState, submitForm, submitError } = useApiForm({
    schema,
    defaultValues: { body: hasDraft ? draft.body : '' },
    sendValues: sendComment,
  });
  const body = useWatch({ control, name: 'body' });
  const length = [...body.normalize('NFC').trim()].length;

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
    setDraft(null);
  }

  function closeWithDraft() {
    if (body || hasDraft) {
      setDraft({ designId, body });
    }
    onClose();
  }

  const footer = hasAcceptedRules ? (
    <Button
      icon="send"
      label={text.send}
      isLoading={formState.isSubmitting}
      onPress={submitForm}
    />
  ) : (
    <Button
      icon="hand-heart"
      label={strings.share.rules.accept}
      onPress={() => setHasAcceptedRules(true)}
    />
  );

  return (
    <Sheet
      title={hasAcceptedRules ? text.writeLabel : text.rulesTitle}
      onClose={closeWithDraft}
      footer={footer}
      {...sheetProps}
    >
      {hasAcceptedRules ? (
        <>
          {submitError && (
            <Notice
              tone="error"
              icon="alert-circle-outline"
              message={submitError}
            />
          )}
          <ControlledTextField
            control={control}
            name="body"
            label={text.fieldLabel}
            placeholder={text.placeholder}
            hint={text.lengthHint(length, MAX_COMMENT_LENGTH)}
            autoFocus
            multiline
          />
        </>
      ) : (
        <CommunityRules />
      )}
    </Sheet>
  );
}
