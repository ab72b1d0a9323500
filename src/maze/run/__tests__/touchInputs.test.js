import { PadInput, SWIPE_DISTANCE, SwipeInput } from '../touchInputs';

const createTouches = (x, y) => [{ id: 0, x, y }];

describe('PadInput', () => {
  let events;
  let input;
  beforeEach(() => {
    events = [];
    input = new PadInput(100, {
      onPress: control => events.push(`press ${control}`),
      onRelease: control => events.push(`release ${control}`),
    });
    input.handleTouchesDown(createTouches(50, 5));
  });

  test('a finger that slides through the centre switches control once', () => {
    input.handleTouchesMove(createTouches(45, 50));
    input.handleTouchesMove(createTouches(95, 50));
    input.handleTouchesUp(createTouches(95, 50));
    expect(events).toEqual([
      'press up',
      'release up',
      'press right',
      'release right',
    ]);
  });

  test('a finger just past a diagonal keeps its control', () => {
    input.handleTouchesMove(createTouches(84, 20));
    expect(events).toEqual(['press up']);
  });

  test('a cancelled gesture releases its control', () => {
    input.cancelGesture();
    expect(events).toEqual(['press up', 'release up']);
  });
});

describe('SwipeInput', () => {
  function listSwipes(...points) {
    const controls = [];
    const input = new SwipeInput(control => controls.push(control));
    input.handleTouchesDown(createTouches(0, 0));
    points.forEach(point => input.handleTouchesMove(createTouches(...point)));
    return controls;
  }

  test('a short drag is not a swipe', () => {
    expect(listSwipes([SWIPE_DISTANCE - 1, 0])).toEqual([]);
  });

  test('one drag swipes once for each change of direction', () => {
    expect(listSwipes([40, 0], [80, 5], [85, -40])).toEqual(['right', 'up']);
  });
});
