import NativeBackgroundFetch from 'react-native-background-fetch';
import type { BackgroundFetch } from '../push';

export const nativeBackgroundFetch: BackgroundFetch = {
  registerTask(task) {
    const finishTask = async (taskId: string): Promise<void> =>
      NativeBackgroundFetch.finish(taskId);
    const runTask = (taskId: string): Promise<void> => task().finally(() => finishTask(taskId));

    NativeBackgroundFetch.registerHeadlessTask(({ taskId, timeout }) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );
    return {
      async start(minimumIntervalMinutes) {
        await NativeBackgroundFetch.configure(
          {
            minimumFetchInterval: minimumIntervalMinutes,
            requiredNetworkType: NativeBackgroundFetch.NETWORK_TYPE_ANY,
            stopOnTerminate: false,
            startOnBoot: true,
            enableHeadless: true,
          },
          runTask,
          finishTask,
        );
      },
      async stop() {
        await NativeBackgroundFetch.stop();
      },
    };
  },
};
