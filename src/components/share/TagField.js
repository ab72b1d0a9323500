import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getTagSuggestionsQuery } from '../../api/sharing';
import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '../../config/limits';
import { useUserServices } from '../../hooks/useUserServices';
import { colors, radii, sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import {
  findTagError,
  mergeTags,
  normalizeTag,
  splitTypedTags,
} from '../../validation/shareSchema';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { TextField } from '../TextField';

const text = strings.share.form;
const MAX_SUGGESTION_COUNT = 8;

/** The typed tag itself, then the server's suggestions, or built-in ones while there are none. */
function useSuggestions(tags, typedText) {
  const typedTag = normalizeTag(splitTypedTags(typedText).unfinishedText);
  const searchText = [...typedTag].slice(0, MAX_TAG_LENGTH).join('');
  const { data } = useQuery({
    ...getTagSuggestionsQuery(useUserServices(), searchText),
    placeholderData: keepPreviousData,
  });
  const matches = (data?.length ? data : text.defaultTags).filter(tag =>
    tag.includes(typedTag),
  );
  return [...new Set([typedTag, ...matches])]
    .filter(tag => !tags.includes(tag) && !findTagError([...tags, tag]))
    .slice(0, MAX_SUGGESTION_COUNT);
}

function TagChip({ tag, isSelected = false, onPress }) {
  const color = isSelected ? colors.textInverse : colors.primaryEdge;
  return (
    <PressableScale
      label={isSelected ? text.removeTag(tag) : text.addTag(tag)}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {!isSelected && <Icon name="plus" size={17} color={color} />}
        <AppText
          variant="bodyBold"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {isSelected ? `#${tag}` : tag}
        </AppText>
        {isSelected && <Icon name="close" size={17} color={color} />}
      </View>
    </PressableScale>
  );
}

/** Edits the form's `tags`. A comma, a '#' or the return key ends a tag; the rest is `tagText`. */
export function TagField({ control }) {
  const { field: tagsField, fieldState } = useController({
    control,
    name: 'tags',
  });
  const { field: textField } = useController({ control, name: 'tagText' });
  const [inputError, setInputError] = useState(null);
  const tags = tagsField.value;
  const suggestions = useSuggestions(tags, textField.value);

  function updateFields(newTags, typedText, error = null) {
    setInputError(error);
    textField.onChange(typedText);
    // Also revalidates `tags`, whose rules include the typed text.
    tagsField.onChange(newTags);
  }

  /** Text that makes no valid tag stays in the input, with the reason. */
  function addTags(finishedText, remainingText, typedText) {
    const mergedTags = mergeTags(tags, finishedText);
    const error = findTagError(mergedTags);
    if (error) {
      updateFields(tags, typedText, error);
    } else {
      updateFields(mergedTags, remainingText);
    }
  }

  function handleChangeText(typedText) {
    const { finishedText, unfinishedText } = splitTypedTags(typedText);
    if (mergeTags([], finishedText).length > 0) {
      addTags(finishedText, unfinishedText, typedText);
    } else {
      updateFields(tags, typedText);
    }
  }

  return (
    <View>
      <TextField
        ref={tagsField.ref}
        label={text.tagsLabel}
        icon="pound"
        placeholder={text.tagsPlaceholder}
        value={textField.value}
        error={inputError ?? fieldState.error?.message}
        hint={text.tagsHint(tags.length, MAX_TAG_COUNT)}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior={textField.value ? 'submit' : 'blurAndSubmit'}
        onChangeText={handleChangeText}
        onSubmitEditing={() => addTags(textField.value, '', textField.value)}
      />
      <View style={styles.selectedTags}>
        {tags.map(tag => (
          <TagChip
            key={tag}
            isSelected
            tag={tag}
            onPress={() =>
              updateFields(
                tags.filter(other => other !== tag),
                textField.value,
              )
            }
          />
        ))}
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.suggestions}
        contentContainerStyle={styles.suggestionsContent}
      >
        {suggestions.map(tag => (
          <TagChip
            key={tag}
            tag={tag}
            onPress={() => updateFields([...tags, tag], '')}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  selectedTags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  suggestions: { marginHorizontal: -spacing.lg },
  suggestionsContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.tints.blue,
  },
  selectedChip: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
