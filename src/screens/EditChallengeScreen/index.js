import { getTemplatesQuery } from '../../api/admin';
import { useAdminQuery } from '../../components/admin/useAdminQuery';
import { QueryFallback } from '../../components/teaching/QueryFallback';
import { TitledPage } from '../../components/assignments/TitledPage';
import { strings } from '../../translations';
import { ChallengeForm } from './components/ChallengeForm';

const { form: text, library } = strings.admin;

/**
 * Edits the `template` param. Without it, creates a challenge, from a copy of `original` if that is
 * given, and schedules it on the calendar's `day` if that is.
 */
export function EditChallengeScreen({ route }) {
  const { data: templates, ...status } = useAdminQuery(getTemplatesQuery);
  return (
    <TitledPage title={route.params.template ? text.edit : text.create}>
      {templates ? (
        <ChallengeForm templates={templates} {...route.params} />
      ) : (
        <QueryFallback query={status} errorText={library.error} />
      )}
    </TitledPage>
  );
}
