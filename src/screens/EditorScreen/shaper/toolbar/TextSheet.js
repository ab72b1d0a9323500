import { TextFieldSheet } from '../../../../components/TextFieldSheet';
import { MAX_TEXT_LENGTH } from '../../../../modeling/solid/limits';
import { findMissingGlyphs } from '../../../../modeling/solid/text';
import { strings } from '../../../../translations';
import { createTextSchema } from '../../../../validation/createTextSchema';

const { text } = strings.shaper;

const schema = createTextSchema({
  maxLength: MAX_TEXT_LENGTH,
  tooShortMessage: text.empty,
  tooLongMessage: text.tooLong(MAX_TEXT_LENGTH),
})
  .custom((words, helpers) => {
    const missingGlyphs = findMissingGlyphs(words);
    // The message is passed as a value, because Joi would read braces in it as a template.
    return missingGlyphs.length === 0
      ? words
      : helpers.error('string.glyphs', {
          message: text.missingGlyphs(missingGlyphs),
        });
  })
  .messages({ 'string.glyphs': '{#message}' });

/** Adds a text shape, or changes the selected one if the sheet's subject has `words`. */
export function TextSheet({ tools: { actions, sheets } }) {
  const words = sheets.subject?.words;
  return (
    <TextFieldSheet
      text={{ ...text, ...(words ? text.edit : text.add) }}
      schema={schema}
      defaultValue={words ?? ''}
      onSubmit={words ? actions.setText : actions.addText}
      {...sheets.getSheetProps('text')}
    />
  );
}
