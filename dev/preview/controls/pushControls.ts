import { definePreviewCommand, definePreviewSetting } from './previewControls';

/** When true, the simulated phone has yet to show its notification prompt. */
export const notificationPromptPendingSetting = definePreviewSetting(
  'notificationPromptPending',
  false,
);

/** Sends a test message with this link through the local push channel. */
export const testPushCommand = definePreviewCommand<string>('testPush');
export const backgroundFetchCommand = definePreviewCommand('backgroundFetch');
