import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { resolveAudience } from '../../../components/share/listAudiences';
import { useApiForm } from '../../../hooks/useApiForm';
import { useMazeLibrary } from '../../../hooks/useMazes';
import { mazePublicationSchema } from '../../../validation/shareSchema';

/** The title and the audience. The server's refusal shows whenever it arrives, with the refused values. */
export function usePublishForm({ maze, audiences }) {
  const library = useMazeLibrary();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const failure = maze?.sharing.failure;
  const form = useApiForm({
    schema: mazePublicationSchema,
    // An undefined `classId` selects the default audience.
    defaultValues: {
      title: maze?.title ?? '',
      classId: undefined,
      ...failure?.fields,
    },
    async sendValues({ title }) {
      await library.publishMaze(maze.id, { title, classId: audience.classId });
      setHasSubmitted(true);
    },
  });
  const { control, setError, setValue } = form;
  const audience = resolveAudience(
    audiences,
    useWatch({ control, name: 'classId' }),
  );

  const titleError = failure?.fieldErrors.title;
  const message = failure?.userMessage;
  useEffect(() => {
    if (message) {
      setError(titleError ? 'title' : 'root.submit', {
        message: titleError ?? message,
      });
    }
  }, [failure?.id, message, setError, titleError]);

  return {
    ...form,
    audience,
    hasSubmitted,
    selectAudience: ({ classId }) => setValue('classId', classId),
  };
}
