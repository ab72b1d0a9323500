import { XP_BY_DIFFICULTY } from '../../config/challengeRules';
import { strings } from '../../translations';

const text = strings.admin.form;
const DEFAULT_IDEA_ICONS = ['lightbulb-on', 'star', 'heart'];
const DEFAULT_BLOCK_SIZE_MM = 10;

export function pickValues(template) {
  return {
    title: template.title,
    brief: template.brief,
    curriculumTag: template.curriculumTag,
    module: template.module,
    difficulty: template.difficulty,
    illustrationPath: template.illustrationPath,
    person: template.person,
    problem: template.problem,
    criteria: template.criteria.map(({ text: criterionText, rule }) => ({
      text: criterionText,
      rule,
    })),
    ideas: template.ideas.map(({ label, icon }) => ({ label, icon })),
    hint: template.hint,
    testPrompt: template.testPrompt,
    exportScale: String(template.exportScale),
    learningObjective: template.learningObjective,
    discussionQuestions: template.discussionQuestions,
  };
}

/** The values of a new challenge, which start with the pictures of `template`. */
export function createEmptyValues(template) {
  return {
    title: '',
    brief: '',
    curriculumTag: text.defaultTopic,
    module: 'blocker',
    difficulty: 'easy',
    illustrationPath: template.illustrationPath,
    person: { ...template.person, quote: '' },
    problem: '',
    criteria: [],
    ideas: DEFAULT_IDEA_ICONS.map(icon => ({ label: '', icon })),
    hint: '',
    testPrompt: '',
    exportScale: String(DEFAULT_BLOCK_SIZE_MM),
    learningObjective: text.defaultObjective,
    discussionQuestions: text.defaultQuestions,
  };
}

/** Only Blocker has a scale: the other modules are already in millimetres. */
export function buildRequestBody(values) {
  return values.module === 'blocker' ? values : { ...values, exportScale: 1 };
}

/** Converts the form's `values` to the shape of a served template. */
export function buildPreviewTemplate(values, template) {
  const addIds = items =>
    items.map((item, index) => ({ ...item, id: String(index) }));
  return {
    ...values,
    slug: template?.slug ?? values.title,
    curriculum: template?.curriculum ?? {
      england: [],
      australia: [],
      ngss: [],
    },
    xpReward: XP_BY_DIFFICULTY[values.difficulty],
    criteria: addIds(values.criteria),
    ideas: addIds(values.ideas),
  };
}
