import { account } from './en/account';
import { admin } from './en/admin';
import { auth } from './en/auth';
import { challenges } from './en/challenges';
import { common } from './en/common';
import { designSteps } from './en/designSteps';
import { editor } from './en/editor';
import { exportSheet } from './en/export';
import { gallery } from './en/gallery';
import { goals } from './en/goals';
import { moderation } from './en/moderation';
import { notifications } from './en/notifications';
import { progress } from './en/progress';
import { rewards } from './en/rewards';
import { sharedDesign } from './en/sharedDesign';
import { share } from './en/share';
import { sync } from './en/sync';
import { assignments } from './en/assignments';
import { character } from './en/character';
import { classAccounts } from './en/classAccounts';
import { classroom } from './en/classroom';
import { insights } from './en/insights';
import { shaper } from './en/shaper';
import { teaching } from './en/teaching';
import { competitions } from './en/competitions';
import { friends } from './en/friends';
import { games } from './en/games';
import { mazeBuilder } from './en/mazeBuilder';
import { mazeRun } from './en/mazeRun';
import { privacy } from './en/privacy';
import { settings } from './en/settings';
import { workshop } from './en/workshop';
import { world } from './en/world';

/** Every text that users see. An entry that takes values is a function. */
export const strings = {
  account,
  admin,
  auth,
  challenges,
  common,
  designSteps,
  editor,
  exportSheet,
  gallery,
  goals,
  moderation,
  notifications,
  progress,
  rewards,
  sharedDesign,
  share,
  sync,
  assignments,
  character,
  classAccounts,
  classroom,
  insights,
  shaper,
  teaching,
  competitions,
  friends,
  games,
  mazeBuilder,
  mazeRun,
  privacy,
  settings,
  workshop,
  world,
};
