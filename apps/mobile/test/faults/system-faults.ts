import type { Course } from '@money-quests/rules/content';
import { backUpLearner } from '@money-quests/server/test/learner-backup';
import { UPDATED_COURSE } from './courses';
import type { Device, Simulation } from './simulation';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
const CLOCK_OFFSETS_MS = [
  -9000 * DAY_MS,
  -2 * DAY_MS,
  -HOUR_MS,
  HOUR_MS,
  2 * DAY_MS,
  4000 * DAY_MS,
];

type SystemFault = (simulation: Simulation, device: Device) => void | Promise<void>;

/** The responses that the server had not sent yet are lost. */
export async function restartServer(simulation: Simulation, course?: Course): Promise<void> {
  for (const exchange of simulation.exchanges) {
    if (!exchange.response) continue;
    simulation.exchanges.delete(exchange);
    exchange.fail();
  }
  await simulation.server.restart(course ?? simulation.server.getCourse());
}

const crashServer: SystemFault = async (simulation) => {
  await restartServer(simulation);
  simulation.countEvent('server restarted');
};

/** The kill can fall on any statement, also inside a transaction. */
const killApp: SystemFault = ({ random }, { app }) => app.killAfter(random.nextInteger(0, 12));

const setWrongClock: SystemFault = (simulation, device) => {
  device.clockOffsetMs = simulation.random.pickItem(CLOCK_OFFSETS_MS);
  simulation.countEvent('device clock set wrong');
};

const disconnectDevice: SystemFault = (simulation, { app }) => {
  app.setOnline(false);
  simulation.countEvent('device offline');
};

const reconnectDevices: SystemFault = ({ devices }) => {
  for (const { app } of devices) app.setOnline(true);
};

const expireTokens: SystemFault = (simulation) => {
  const expiresSessions = simulation.random.nextInteger(1, 4) === 1;
  simulation.advanceTime(expiresSessions ? 100 * DAY_MS : DAY_MS);
  simulation.countEvent(expiresSessions ? 'sessions expired' : 'access tokens expired');
};

const updateServerCourse: SystemFault = async (simulation) => {
  if (simulation.server.getCourse() === UPDATED_COURSE) return;
  await restartServer(simulation, UPDATED_COURSE);
  if (simulation.devices.some(({ course }) => course !== UPDATED_COURSE)) {
    simulation.countEvent('course updated, server first');
  }
};

const updateDeviceCourse: SystemFault = (simulation, device) => {
  if (device.course === UPDATED_COURSE) return;
  device.course = UPDATED_COURSE;
  device.app.killAfter(0);
  if (simulation.server.getCourse() !== UPDATED_COURSE) {
    simulation.countEvent('course updated, device first');
  }
};

async function backUpDatabase({ learners, server }: Simulation): Promise<() => Promise<void>> {
  const backups = await Promise.all(
    learners.map(async ({ id, model }) => ({
      model,
      receiptTimes: new Map(model.receiptTimes),
      restoreRows: await backUpLearner(server.db, id),
    })),
  );
  return async () => {
    for (const { model, receiptTimes, restoreRows } of backups) {
      await restoreRows();
      model.recordRestore(receiptTimes);
    }
  };
}

/** The first call takes the backup, and each later call restores it. */
const backUpOrRestoreDatabase: SystemFault = async (simulation) => {
  if (!simulation.restoreBackup) {
    simulation.restoreBackup = await backUpDatabase(simulation);
    return;
  }
  await simulation.restoreBackup();
  await restartServer(simulation);
  simulation.countEvent('database backup restored');
};

const SYSTEM_FAULTS = [
  crashServer,
  killApp,
  setWrongClock,
  disconnectDevice,
  reconnectDevices,
  expireTokens,
  updateServerCourse,
  updateDeviceCourse,
  backUpOrRestoreDatabase,
];

export async function injectSystemFault(simulation: Simulation): Promise<void> {
  const { random, devices } = simulation;
  await random.pickItem(SYSTEM_FAULTS)(simulation, random.pickItem(devices));
}
