import { Notice } from '../../../components/Notice';
import { useChallenge } from '../../../hooks/useChallenge';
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

/** What else goes when a design that was shared or handed in is deleted. */
export function DeletionNotices({ design }) {
  const sharingMessage = getSharingMessage(design);
  return (
    <>
      {sharingMessage && <Notice icon="earth" message={sharingMessage} />}
      {design.challengeId && <SubmissionNotice design={design} />}
    </>
  );
}
