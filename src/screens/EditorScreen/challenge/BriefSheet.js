import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { strings } from '../../../translations';
import { PersonMessage } from './PersonMessage';
import { StepCard } from './StepCard';

const text = strings.goals.brief;

/** The Prototype step: the brief, the person's need, the chosen idea and the hint. */
export function BriefSheet({ isVisible, challenge, ideaId, onClose }) {
  const idea = challenge.ideas.find(({ id }) => id === ideaId);
  return (
    <Sheet isVisible={isVisible} title={challenge.title} onClose={onClose}>
      <StepCard stepId="prototype" message={challenge.brief} />
      <PersonMessage
        person={challenge.person}
        message={challenge.person.quote}
      />
      {idea && (
        <Notice
          tone="success"
          icon={idea.icon}
          title={text.idea}
          message={idea.label}
        />
      )}
      <Notice icon="lightbulb-on" title={text.hint} message={challenge.hint} />
      <Button
        icon="cube"
        label={strings.goals.keepBuilding}
        onPress={onClose}
      />
    </Sheet>
  );
}
