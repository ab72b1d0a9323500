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

/** Asks for a design's title. Closes once `onRename(title)` has resolved. */
export function RenameSheet({ title, onRename, ...sheetProps }) {
  return (
    <TextFieldSheet
      {...sheetProps}
      text={text}
      schema={titleSchema}
      defaultValue={title}
      describeFailure={() => text.failed}
      onSubmit={onRename}
    />
  );
}
