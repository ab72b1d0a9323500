import {
  COLOR_CHOICES,
  findPart,
} from '../../../src/modeling/character/catalog';
import { resolveSceneCriteria } from '../../../src/modeling/criteria/sceneCriteria';
import { runAllSteps } from '../../../src/modeling/export';
import {
  createEmptyScene,
  parseScene,
  serializeScene,
} from '../../../src/modeling/scene';
import { createShape, createShaperScene } from '../../modeling/sampleSolids';
import { readTemplateEntries } from '../readTemplates';
import { createSolutionScene } from '../solutions';

const MAX_SHAPES_BY_DIFFICULTY = { easy: 12, medium: 20, hard: 30 };

const listEntries = module =>
  readTemplateEntries().filter(([, template]) => template.module === module);
const evaluateScene = (criteria, scene) =>
  runAllSteps(resolveSceneCriteria(criteria, scene));
const meetsCriteria = (criteria, scene) =>
  evaluateScene(criteria, scene).every(result => result.isMet);
const isUnlocked = (kind, partId) => !findPart(kind, partId).minLevel;

describe.each([...listEntries('shaper'), ...listEntries('character')])(
  '%s',
  (slug, { criteria, module }) => {
    test('the solution meets every measured criterion', () => {
      const scene = parseScene(serializeScene(createSolutionScene(slug)));
      expect(scene.module).toBe(module);
      expect(evaluateScene(criteria, scene)).toEqual(
        criteria
          .filter(criterion => criterion.rule)
          .map(({ id }) => ({
            id,
            isMet: true,
            shortfall: null,
            isPending: false,
          })),
      );
    });

    test('a new design fails', () => {
      expect(meetsCriteria(criteria, createEmptyScene(module))).toBe(false);
    });
  },
);

describe.each(listEntries('shaper'))('%s', (slug, { criteria, difficulty }) => {
  test('the solution has few shapes and no holes', () => {
    const { nodes } = createSolutionScene(slug);
    expect(nodes.length).toBeLessThanOrEqual(
      MAX_SHAPES_BY_DIFFICULTY[difficulty],
    );
    expect(nodes.filter(node => node.isSubtractive)).toEqual([]);
  });

  test('a single cube fails', () => {
    const cube = createShape('cube', [0, 30, 0], [60, 60, 60]);
    expect(meetsCriteria(criteria, createShaperScene([cube]))).toBe(false);
  });
});

describe.each(listEntries('character'))('%s', (slug, { criteria }) => {
  const listRules = type =>
    criteria.flatMap(({ rule }) => (rule?.type === type ? rule : []));

  test('the solution has no locked accessory', () => {
    const { accessories } = createSolutionScene(slug).partIds;
    expect(accessories.filter(id => !isUnlocked('accessories', id))).toEqual(
      [],
    );
  });

  test('rules name parts of the catalogue, an unlocked one first', () => {
    listRules('partUsed').forEach(({ kind, partIds }) => {
      expect(partIds.filter(id => !findPart(kind, id))).toEqual([]);
      expect(isUnlocked(kind, partIds[0])).toBe(true);
    });
  });

  test('rules name hair or outfit swatches, never a skin tone', () => {
    listRules('colorUsed').forEach(({ kind, colorIds }) => {
      expect(['hair', 'outfit']).toContain(kind);
      expect(COLOR_CHOICES[kind].map(({ id }) => id)).toEqual(
        expect.arrayContaining(colorIds),
      );
    });
  });
});
