import { strings } from '../../translations';
import { classNameSchema } from '../../validation/teachingSchemas';
import { TextFieldSheet } from '../TextFieldSheet';

/** `text` holds the sheet's `title` and `submit`. */
export function ClassNameSheet({ text, ...sheetProps }) {
  return (
    <TextFieldSheet
      {...sheetProps}
      text={{ ...strings.teaching.className, ...text }}
      schema={classNameSchema}
    />
  );
}
