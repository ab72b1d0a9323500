import { Box3 } from 'three';
import { buildHero } from '../buildHero';
import { DEFAULT_HEROES } from '../defaultHeroes';
import { getIdlePose } from '../poseHero';

test.each(DEFAULT_HEROES)('default hero %# stands on y = 0', character => {
  expect(
    new Box3().setFromObject(buildHero(character).root, true).min.y,
  ).toBeCloseTo(0);
});

test('an unknown part id is refused by name', () => {
  const [{ partIds, colors }] = DEFAULT_HEROES;
  expect(() =>
    buildHero({ partIds: { ...partIds, hair: 'mohawk' }, colors }),
  ).toThrow(/partIds\.hair .* got mohawk/);
});

test('the arm moves continuously through the idle loop', () => {
  const lifts = Array.from(
    { length: 900 },
    (_, frame) => getIdlePose(frame / 60).leftArmLift,
  );
  const steps = lifts
    .slice(1)
    .map((lift, index) => Math.abs(lift - lifts[index]));
  expect(Math.max(...steps)).toBeLessThan(0.2);
});
