import { Notice } from '../../../components/Notice';
import { useChallenge } from '../../../hooks/useChallenge';
import { useCompetitionList } from '../../../hooks/useCompetitions';
import { useHeroDesignId } from '../../../hooks/useHero';
import { strings } from '../../../translations';

const text = strings.workshop.confirmDelete;

function getSharingMessage({ status, sharing }) {
  if (sharing.hasSharedVersion) {
    return status === 'shared' ? text.shared : text.hidden;
  }
  return sharing.state === 'waiting' ? text.waiting : null;
}

function SubmissionNotice({ design }) {
  const challenge = useChallenge(design.challengeId);
  return (
    challenge?.submission?.designId === design.id && (
      <Notice tone="info" icon="lightbulb-on" message={text.handedIn} />
    )
  );
}

function EntryNotice({ design }) {
  const competition = useCompetitionList().items.find(
    ({ myEntry }) => myEntry?.designId === design.id,
  );
  return (
    competition && (
      <Notice
        tone="info"
        icon="trophy"
        message={strings.competitions.deletionNotice(competition.theme)}
      />
    )
  );
}

/** What else goes when a design that is shared, handed in, entered or the hero is deleted. */
export function DeletionNotices({ design }) {
  const sharingMessage = getSharingMessage(design);
  const isHero = useHeroDesignId() === design.id;
  return (
    <>
      {sharingMessage && <Notice icon="earth" message={sharingMessage} />}
      {isHero && (
        <Notice
          tone="info"
          icon="star"
          message={strings.character.hero.deletionNotice}
        />
      )}
      {design.challengeId && <SubmissionNotice design={design} />}
      <EntryNotice design={design} />
    </>
  );
}
