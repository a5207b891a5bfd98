import { onlineManager } from '@tanstack/react-query';

import { createJobs } from './async';
import { openDatabase } from './db/database';
import { createQueryClient, rereadTopics } from './db/queryClient';
import { createImageQueue } from './images/imageQueue';
import { createLogSync } from './logs/logSync';
import { recoverInterruptedLogs } from './logs/sendStates';
import { createHeadingFeed } from './navigation/headingFeed';
import { createPositionFeed } from './navigation/positionFeed';
import type { Services } from './services';
import { loadSession } from './session/session';
import { loadSettings } from './settings/settings';

/** Builds the parts that live as long as the app does. Nothing here waits for the network. */
export async function startRuntime(services: Services) {
  const queryClient = createQueryClient();
  const jobs = createJobs();
  const [connection, settings] = await Promise.all([
    services.openDatabase(),
    loadSettings(services.preferences),
  ]);
  const db = await openDatabase(connection, (topics) => void rereadTopics(queryClient, topics));
  const [session] = await Promise.all([
    loadSession({ services, db, jobs }),
    recoverInterruptedLogs(db),
  ]);

  const stopWatchingOnline = services.watchOnline((isOnline) => onlineManager.setOnline(isOnline));
  const position = createPositionFeed(services.location);
  const heading = createHeadingFeed(services, position.store);
  const images = createImageQueue({
    services,
    db,
    settings,
    position: position.store,
  });
  const sendLogs = createLogSync({ db, session, queryClient, jobs });

  return {
    services,
    queryClient,
    db,
    jobs,
    settings,
    session,
    position,
    heading,
    images,
    sendLogs,
    async stop() {
      stopWatchingOnline();
      await Promise.all([jobs.cancelAll(), images.stop()]);
      queryClient.clear();
    },
  };
}

export type Runtime = Awaited<ReturnType<typeof startRuntime>>;
