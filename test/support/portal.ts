import { randomUUID } from 'node:crypto';

import { portalControl } from '../../dev/portal/control';
import { LOOPBACK, testPorts } from '../../dev/stack/ports';

export const PORTAL_URL = `http://${LOOPBACK}:${testPorts().portal}`;

export const portal = portalControl(PORTAL_URL);

/** Tests share one portal, so each makes its own users, and its caches under its own prefix. */
export const newUser = (traits = {}) =>
  portal.addUser({ name: `keszer-${randomUUID().slice(0, 6)}`, ...traits });
