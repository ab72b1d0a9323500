import { createMemoryPlatform } from '../../../../dev/fakes/createMemoryPlatform';
import { ApiError } from '../../../api/ApiError';
import { createUserStorage } from '../../../storage/userStorage';
import { createSyncQueue } from '../syncQueue';

const createStatusError = status =>
  new ApiError({ code: 'failed', status, userMessage: 'No.' });

let platform;
let sentPayloads;
let errorsByPayload;
let queue;

async function startQueue(types = ['save', 'submit']) {
  queue = createSyncQueue(createUserStorage(platform, 'user'));
  for (const type of types) {
    queue.registerHandler(type, {
      isCoalesced: type === 'save',
      prepareRequest: async ({ payload }) => payload,
      async sendRequest({ request }) {
        if (errorsByPayload[request.content]) {
          throw errorsByPayload[request.content];
        }
      },
      applyReply: async ({ request }) => sentPayloads.push(request.content),
    });
  }
  await queue.loadMutations();
}

async function enqueueMutations(...payloads) {
  for (const payload of payloads) {
    const [type, entityId] = payload.split(' ');
    await queue.enqueueMutation({ type, entityId, payload });
  }
}

beforeEach(() => {
  platform = createMemoryPlatform();
  sentPayloads = [];
  errorsByPayload = {};
  return startQueue();
});

test('sends in order after a restart', async () => {
  await enqueueMutations('save b', 'save a', 'submit b');
  await startQueue();
  await enqueueMutations('submit a');
  await queue.sendMutations();
  expect(sentPayloads).toEqual(['save b', 'save a', 'submit b', 'submit a']);
});

test('coalesces only the types that ask for it', async () => {
  await enqueueMutations('save a', 'submit a', 'save a', 'submit a');
  await queue.sendMutations();
  expect(sentPayloads).toEqual(['save a', 'submit a', 'submit a']);
});

test('a refusal holds back later writes of the same entity only', async () => {
  errorsByPayload['save a'] = createStatusError(422);
  await enqueueMutations('save a', 'submit a', 'save b');
  await queue.sendMutations();
  expect(sentPayloads).toEqual(['save b']);

  errorsByPayload = {};
  await queue.clearFailures('a');
  await queue.sendMutations();
  expect(sentPayloads).toEqual(['save b', 'save a', 'submit a']);
});

test.each([401, 408, 429, 500, 503])(
  'status %i is retried and not failed',
  async status => {
    errorsByPayload['save a'] = createStatusError(status);
    await enqueueMutations('save a', 'save b');
    await expect(queue.sendMutations()).rejects.toMatchObject({ status });
    errorsByPayload = {};
    await queue.sendMutations();
    expect(sentPayloads).toEqual(['save a', 'save b']);
  },
);

test('a mutation that keeps getting a 500 stops blocking other entities', async () => {
  errorsByPayload['save a'] = createStatusError(500);
  await enqueueMutations('save a', 'submit a', 'save b');
  for (let attemptIndex = 0; attemptIndex < 3; attemptIndex += 1) {
    await expect(queue.sendMutations()).rejects.toMatchObject({ status: 500 });
  }
  expect(sentPayloads).toEqual(['save b']);
});

test('a mutation that may have reached the server is not discarded', async () => {
  errorsByPayload['save a'] = createStatusError(500);
  await enqueueMutations('save a', 'submit a');
  await expect(queue.sendMutations()).rejects.toMatchObject({ status: 500 });
  await queue.discardUnsentMutations('a');
  expect(queue.listMutations('a').map(mutation => mutation.payload)).toEqual([
    'save a',
  ]);
});

test('a mutation of an unknown type is kept', async () => {
  await enqueueMutations('submit a', 'save b');
  await startQueue(['save']);
  await queue.sendMutations();
  expect(sentPayloads).toEqual(['save b']);
  expect(queue.listMutations('a')).toHaveLength(1);
});
