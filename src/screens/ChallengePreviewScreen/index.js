import { BriefPage } from '../../components/challengeBrief/BriefPage';
import { IdeasPage } from '../../components/challengeBrief/IdeasPage';
import { useIdeasPage } from '../../components/challengeBrief/useIdeasPage';
import { showToast } from '../../components/toast';
import { strings } from '../../translations';

/** Shows the `template` param as a maker first sees it on `date`. It creates no design. */
export function ChallengePreviewScreen({ route }) {
  const { template, date } = route.params;
  const ideasPage = useIdeasPage(true);
  const challenge = {
    ...template,
    date,
    status: 'not_started',
    submission: null,
    assignment: null,
  };

  return ideasPage.isOpen ? (
    <IdeasPage
      challenge={challenge}
      onSelectIdea={() =>
        showToast({ type: 'info', message: strings.admin.preview.end })
      }
    />
  ) : (
    <BriefPage challenge={challenge} onNext={ideasPage.open} />
  );
}
