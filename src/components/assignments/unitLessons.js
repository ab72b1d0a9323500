/** The lessons of `unit`, each with its `template` from `templates`. */
export function listUnitLessons(unit, templates) {
  return unit.lessons.map(lesson => ({
    ...lesson,
    template: templates.find(({ slug }) => slug === lesson.slug),
  }));
}
