import { joiResolver } from '@hookform/resolvers/joi';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useShareActions } from '../../hooks/useShareActions';
import { strings } from '../../translations';
import { shareSchema } from '../../validation/shareSchema';
import { resolveAudience } from './listAudiences';

const DRAFT_SAVE_DELAY_MS = 400;
export const TEXT_FIELD_NAMES = ['title', 'description', 'tags'];
const resolver = joiResolver(shareSchema);

function getDefaultValues(design, fields) {
  return {
    title: fields?.title ?? design?.title ?? '',
    description: fields?.description ?? '',
    tags: fields?.tags ?? [],
    tagText: fields?.tagText ?? '',
    // Undefined selects the default audience.
    classId: fields?.visibility === 'public' ? null : fields?.classId,
    allowRemix: fields?.allowRemix ?? true,
  };
}

function getAudienceFields({ classId }) {
  return classId ? { visibility: 'class', classId } : { visibility: 'public' };
}

function describeRefusal({ fieldErrors, userMessage }) {
  return fieldErrors.sceneText
    ? strings.share.form.sceneTextRefused(fieldErrors.sceneText)
    : userMessage;
}

/**
 * The share form of one design. Edits are stored as a draft, and a refusal shows beside its
 * field whenever it arrives. `getCover()` resolves with `publishDesign`'s cover.
 */
export function useShareForm({
  designId,
  design,
  audiences,
  getCover,
  onQueued,
}) {
  const currentActions = useShareActions();
  // Kept after a 401, so that the draft is still stored on unmount.
  const [actions] = useState(currentActions);
  const [defaultValues] = useState(() =>
    getDefaultValues(design, actions.getFormState(designId).fields),
  );
  const form = useForm({ resolver, defaultValues });
  const { subscribe, setError, clearErrors, getFieldState } = form;
  const classId = useWatch({ control: form.control, name: 'classId' });
  const audience = resolveAudience(audiences, classId);
  const unsavedDraftRef = useRef(null);

  useEffect(() => {
    let timeoutId = null;
    function saveDraft() {
      if (unsavedDraftRef.current) {
        Promise.allSettled([
          actions.saveDraft(designId, unsavedDraftRef.current),
        ]);
        unsavedDraftRef.current = null;
      }
    }
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ name, type, values }) => {
        if (type !== 'change') {
          return;
        }
        unsavedDraftRef.current = { ...values, tags: [...values.tags] };
        clearTimeout(timeoutId);
        timeoutId = setTimeout(saveDraft, DRAFT_SAVE_DELAY_MS);
        if (getFieldState(name).error?.type === 'server') {
          clearErrors(name);
        }
      },
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
      saveDraft();
    };
  }, [actions, clearErrors, designId, getFieldState, subscribe]);

  const failure = design?.sharing.failure;
  useEffect(() => {
    if (failure?.action !== 'publish') {
      return;
    }
    const fieldNames = TEXT_FIELD_NAMES.filter(
      name => failure.fieldErrors[name],
    );
    fieldNames.forEach((name, index) =>
      setError(
        name,
        { type: 'server', message: failure.fieldErrors[name] },
        { shouldFocus: index === 0 },
      ),
    );
    if (fieldNames.length === 0) {
      setError('root.submit', { message: describeRefusal(failure) });
    }
  }, [failure, setError]);

  const submitForm = form.handleSubmit(async fields => {
    try {
      const cover = await getCover();
      const unsavedDraft = unsavedDraftRef.current;
      await actions.publishDesign(
        designId,
        { ...fields, ...getAudienceFields(audience) },
        cover,
      );
      if (unsavedDraftRef.current === unsavedDraft) {
        unsavedDraftRef.current = null;
      }
      onQueued();
    } catch (error) {
      setError('root.submit', {
        message: error.userMessage ?? strings.common.unexpectedError,
      });
    }
  });

  return {
    form,
    audience,
    submitForm,
    isSubmitting: form.formState.isSubmitting,
    submitError: form.formState.errors.root?.submit?.message,
  };
}
