import { useState } from 'react';
import { images } from '../../../assets';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Sheet } from '../../../components/Sheet';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { strings } from '../../../translations';
import { DesignPicker } from './DesignPicker';
import { EntryForm } from './EntryForm';
import { PictureMessage } from './PictureMessage';

const text = strings.competitions;

function Confirmation({ xpAwarded, onClose }) {
  useAnnouncement(text.enter.doneTitle);
  return (
    <>
      <PictureMessage image={images.trophy} message={text.enter.doneMessage}>
        {xpAwarded > 0 && <Chip tone="xp" label={text.xp(xpAwarded)} />}
      </PictureMessage>
      <Button icon="check" label={text.enter.done} onPress={onClose} />
    </>
  );
}

/** Picks a design, confirms it and shows the outcome. It starts again each time it opens. */
export function EnterSheet({
  competition,
  onOpenWorkshop,
  onHidden,
  ...sheetProps
}) {
  const [design, setDesign] = useState(null);
  const [result, setResult] = useState(null);
  const formStep = result ? 'done' : 'confirm';
  const step = design ? formStep : 'pick';

  function pickDesign(pickedDesign) {
    setResult(null);
    setDesign(pickedDesign);
  }

  function handleHidden() {
    pickDesign(null);
    onHidden();
  }

  return (
    <Sheet
      {...sheetProps}
      title={text.enter[`${step}Title`]}
      contentKey={step}
      onHidden={handleHidden}
    >
      {step === 'pick' && (
        <DesignPicker onPick={pickDesign} onOpenWorkshop={onOpenWorkshop} />
      )}
      {step === 'confirm' && (
        <EntryForm
          competition={competition}
          design={design}
          onEntered={setResult}
          onPickAnother={() => pickDesign(null)}
        />
      )}
      {step === 'done' && (
        <Confirmation
          xpAwarded={result.xpAwarded}
          onClose={sheetProps.onClose}
        />
      )}
    </Sheet>
  );
}
