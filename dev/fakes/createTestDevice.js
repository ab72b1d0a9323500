import { randomUUID } from 'node:crypto';

import { createEmptyScene } from '../../src/modeling/scene';
import { createChallengeView } from '../../src/services/challenges/challengeView';
import { createUserServices } from '../../src/services/createUserServices';
import { createMemoryPlatform } from './createMemoryPlatform';

const WRITE_FUNCTION_NAMES = ['writeText', 'writeBytes'];

/** A Blocker scene that is identified by its number of voxels. */
export function createScene(voxelCount) {
  return {
    ...createEmptyScene('blocker'),
    voxelRuns: voxelCount ? [[1, voxelCount]] : [],
  };
}

export const countVoxels = scene => scene.voxelRuns[0]?.[1] ?? 0;

/** Wraps `platform` for one process. After a kill, no storage or network call ever returns. */
function createProcess(platform) {
  const state = { remainingStepCount: Infinity, isKilled: false, onKill: null };

  function guardStep(name, step) {
    return async (...parameters) => {
      if (!state.isKilled && state.remainingStepCount-- === 0) {
        state.isKilled = true;
        if (WRITE_FUNCTION_NAMES.includes(name)) {
          const [path, content] = parameters;
          await step(path, content.slice(0, content.length >> 1));
        }
        state.onKill();
      }
      return state.isKilled ? new Promise(() => {}) : step(...parameters);
    };
  }
  const guardSteps = adapter =>
    Object.fromEntries(
      Object.entries(adapter).map(([name, member]) => [
        name,
        typeof member === 'function'
          ? guardStep(name, (...parameters) => adapter[name](...parameters))
          : member,
      ]),
    );

  return {
    state,
    platform: {
      ...platform,
      fileSystem: guardSteps(platform.fileSystem),
      keyValueStore: guardSteps(platform.keyValueStore),
      httpAdapter:
        platform.httpAdapter && guardStep('httpAdapter', platform.httpAdapter),
    },
  };
}

/**
 * One user's real services on an in-memory phone that can be killed and restarted. It runs in
 * Jest against the fake API, and in Node against a real server.
 */
export function createTestDevice({
  userId,
  token,
  getNowMs,
  ...platformOverrides
}) {
  let currentProcess;
  const device = {
    platform: createMemoryPlatform(platformOverrides),
    progressEvents: [],

    stop() {
      device.services?.disconnect();
      if (currentProcess) {
        currentProcess.state.isKilled = true;
      }
    },

    /** Kills the running process, if any, and starts a new one on the same storage. */
    async start() {
      device.stop();
      currentProcess = createProcess(device.platform);
      device.services = createUserServices({
        platform: currentProcess.platform,
        userId,
        getNowMs,
        onProgress: progress => device.progressEvents.push(progress),
      });
      device.library = device.services.library;
      device.services.connect(token);
      await device.services.waitUntilIdle();
    },

    /** Kills the process in its storage or network call number `stepIndex`, counted from now. */
    killAtStep(stepIndex) {
      const { state } = currentProcess;
      state.remainingStepCount = stepIndex;
      return new Promise(resolve => {
        state.onKill = resolve;
      });
    },

    async synchronize() {
      await device.services.synchronize();
      await device.services.waitUntilIdle();
    },

    saveScene: (id, voxelCount, options) =>
      device.library.saveDesign(
        {
          id,
          module: 'blocker',
          title: device.services.getDesign(id)?.title ?? 'Rocket',
          scene: createScene(voxelCount),
        },
        options,
      ),

    async createDesign(voxelCount, title = 'Rocket', challengeId = null) {
      const id = randomUUID();
      const scene = createScene(voxelCount);
      await device.library.saveDesign({
        id,
        module: 'blocker',
        title,
        scene,
        challengeId,
      });
      await device.library.closeDesign(id);
      await device.services.waitUntilIdle();
      return id;
    },

    async editDesign(id, voxelCount) {
      await device.library.openDesign(id);
      await device.saveScene(id, voxelCount, { shouldUpload: false });
      await device.library.closeDesign(id);
      await device.services.waitUntilIdle();
    },

    /** Hands the design in with every goal met, unless `fields` says otherwise. */
    async submitDesign(challenge, designId, fields) {
      await device.services.challengeActions.submitChallenge({
        challenge,
        designId,
        results: challenge.criteria.map(({ id }) => ({
          criterionId: id,
          isMet: true,
        })),
        ideaId: challenge.ideas[0].id,
        reflection: { presetIds: ['proud'], text: '' },
        ...fields,
      });
      await device.services.waitUntilIdle();
    },

    async publishDesign(id, fields, cover) {
      await device.services.shareActions.publishDesign(
        id,
        {
          title: 'Moon rocket',
          description: '',
          tags: [],
          visibility: 'public',
          allowRemix: true,
          ...fields,
        },
        cover,
      );
      await device.services.waitUntilIdle();
    },

    async hideDesign(id) {
      await device.services.shareActions.hideDesign(id);
      await device.services.waitUntilIdle();
    },

    getChallengeView: challenge =>
      createChallengeView(challenge, {
        designs: device.services.listDesigns(),
        submissionRecords: device.services.getSubmissionRecords(),
      }),

    readVoxelCount: async id =>
      countVoxels((await device.library.readScene(id)).scene),

    /** Resolves with "title: voxel count" of each design, sorted. */
    async describeDesigns() {
      const descriptions = device.services
        .listDesigns()
        .map(
          async ({ id, title }) =>
            `${title}: ${await device.readVoxelCount(id)}`,
        );
      return (await Promise.all(descriptions)).sort();
    },

    getDesignPath: id => `/documents/users/${userId}/designs/${id}`,
  };
  return device;
}
