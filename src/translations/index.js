import { account } from './en/account';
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
import { workshop } from './en/workshop';
import { world } from './en/world';

/** Every text that users see. An entry that takes values is a function. */
export const strings = {
  account,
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
  workshop,
  world,
};
