import { MAX_TITLE_LENGTH } from '../config/limits';
import { strings } from '../translations';
import { createTextSchema } from '../validation/createTextSchema';
import { TextFieldSheet } from './TextFieldSheet';

const text = strings.common.rename;

const titleSchema = createTextSchema({
  maxLength: MAX_TITLE_LENGTH,
  tooShortMessage: text.empty,
  tooLongMessage: text.tooLong(MAX_TITLE_LENGTH),
});

/** Asks for a title, and closes once `onRename(title)` has resolved. `labels` replace a design's. */
export function RenameSheet({ title, labels, onRename, ...sheetProps }) {
  return (
    <TextFieldSheet
      {...sheetProps}
      text={{ ...text, ...labels }}
      schema={titleSchema}
      defaultValue={title}
      describeFailure={() => text.failed}
      onSubmit={onRename}
    />
  );
}
