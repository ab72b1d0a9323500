import '@shopify/flash-list/jestSetup';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import { createFakeMaker } from '../../../../dev/fakes/fakeGalleryRoutes';
import { renderWithNavigation } from '../../../../dev/fakes/renderWithNavigation';
import { GalleryStrip } from '../../../components/gallery/GalleryStrip';
import { MakerLink } from '../../../components/gallery/MakerLink';
import { MakerScreen } from '..';

let fakeApi;
let maker;

const queryButton = name => screen.queryByRole('button', { name });

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => new Promise(resolve => requestAnimationFrame(resolve)));
}

function renderOnTab(element, user) {
  const screens = { World: () => element, Maker: MakerScreen };
  return renderWithNavigation({ screens, fakeApi, user });
}

async function openMaker(user) {
  const result = await renderOnTab(<MakerLink maker={maker} />, user);
  await pressButton('See designs by Sunny Fox');
  return result;
}

beforeEach(() => {
  fakeApi = createFakeApi();
  maker = createFakeMaker({ level: 7 });
});

test("a maker's link opens their level and designs", async () => {
  fakeApi.database.addCard({ author: maker });
  await openMaker();
  expect(screen.getByText('Level 7')).toBeOnTheScreen();
  expect(screen.getByText('1 shared')).toBeOnTheScreen();
  expect(queryButton('Open Moon rocket by Sunny Fox')).toBeOnTheScreen();
  expect(queryButton('Block Sunny Fox')).toBeOnTheScreen();
  expect(fakeApi.listRequests('GET /gallery').at(-1).query.authorId).toBe(
    maker.id,
  );
});

test('users cannot block themselves', async () => {
  fakeApi.database.addCard({ author: maker });
  await openMaker({ id: maker.id });
  expect(screen.getByText('1 shared')).toBeOnTheScreen();
  expect(queryButton(/^Block/)).toBeNull();
});

test('a 404 replaces the cached page and leads to the Gallery', async () => {
  const card = fakeApi.database.addCard({ author: maker });
  const { navigation } = await openMaker();
  await pressButton('Back');
  fakeApi.database.removeCard(card.id);
  await pressButton('See designs by Sunny Fox');
  expect(screen.queryByText('Level 7')).toBeNull();
  await pressButton('Go to Gallery');
  expect(navigation.getCurrentRoute().name).toBe('Gallery');
});

test('an anonymous maker is not a button', async () => {
  const anonymousMaker = { ...maker, id: null, displayName: 'A young maker' };
  await renderOnTab(<MakerLink maker={anonymousMaker} />);
  expect(screen.getByText('A young maker')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test('a strip leaves out the excluded author, and is absent without cards', async () => {
  fakeApi.database.addCard({ author: maker });
  await renderOnTab(
    <>
      <GalleryStrip title="Everyone" filters={{}} />
      <GalleryStrip title="Others" filters={{}} excludedAuthorId={maker.id} />
    </>,
  );
  expect(screen.getByRole('heading')).toHaveTextContent('Everyone');
  expect(screen.getAllByTestId('gallery-card')).toHaveLength(1);
});
