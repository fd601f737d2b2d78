import assert from 'node:assert/strict';
import {
  assertDeviceMatchesModel,
  assertQueueIsEmpty,
  assertServerMatchesModel,
  type ServerRow,
} from './assertions';
import { ORIGINAL_COURSE, UPDATED_COURSE } from './courses';
import { runLearnerAction } from './learner-actions';
import { LearnerModel } from './model';
import { runNetworkStep } from './network-faults';
import { Simulation, type Device, type Fixtures, type Learner } from './simulation';
import { injectSystemFault, restartServer } from './system-faults';

const START_TIME_MS = Date.parse('2027-03-01T09:00:00Z');

/** Two devices start as the first learner. A second learner can sign in on either. */
async function setUpSchedule(simulation: Simulation, { connections, time }: Fixtures) {
  const { server, learners, random } = simulation;
  time.nowMs = START_TIME_MS;
  await server.deleteLearners();
  await server.restart(ORIGINAL_COURSE);
  const learnerCount = random.nextInteger(1, 2);
  while (learners.length < learnerCount) {
    learners.push({ id: await server.insertLearner(), model: new LearnerModel() });
  }
  const deviceCount = random.nextInteger(2, connections.length);
  for (const [index, connection] of connections.slice(0, deviceCount).entries()) {
    const learner = index < 2 ? learners[0]! : learners.at(-1)!;
    await simulation.startSignIn(await simulation.addDevice(connection), learner);
  }
  await simulation.deliverAllMessages();
}

async function runRandomStep(simulation: Simulation) {
  simulation.advanceTime(simulation.random.nextInteger(10, 5000));
  const percentile = simulation.random.nextInteger(1, 100);
  if (percentile <= 16) await runLearnerAction(simulation);
  else if (percentile <= 28) await injectSystemFault(simulation);
  else await runNetworkStep(simulation);
  await simulation.runApps();
}

/** Once the faults stop, the retry timers alone must empty the queue of each online device. */
async function drainQueues(simulation: Simulation) {
  for (const { app } of simulation.devices) app.cancelKill();
  await restartServer(simulation, UPDATED_COURSE);
  await simulation.deliverAllMessages();
  for (const { app } of simulation.devices) app.clock.fireTimers();
  await simulation.deliverAllMessages();
  for (const device of simulation.devices) {
    if (device.app.isOnline()) await assertQueueIsEmpty(device);
  }
}

function listSignedOutLearners({ app, learners }: Device): Learner[] {
  return [...learners].filter(({ id }) => id !== app.findSession()?.accountId);
}

async function switchToLearner(simulation: Simulation, device: Device, learner: Learner) {
  if (device.app.findSession()) await device.app.sessionManager.signOut();
  await simulation.startSignIn(device, learner);
  await simulation.deliverAllMessages();
}

/** A reconnection makes an app push and pull. */
async function reconnectDevices(simulation: Simulation) {
  for (const { app } of simulation.devices) app.setOnline(true);
  await simulation.deliverAllMessages();
}

/** Updates every app, and lets every learner return once to each device that they used. */
async function sendRemainingWork(simulation: Simulation) {
  await reconnectDevices(simulation);
  for (const device of simulation.devices) {
    device.course = UPDATED_COURSE;
    for (const learner of listSignedOutLearners(device))
      await switchToLearner(simulation, device, learner);
  }
}

async function assertConvergence(simulation: Simulation) {
  const serverRows = new Map<Learner, ServerRow>();
  for (const learner of simulation.learners) {
    serverRows.set(learner, await assertServerMatchesModel(simulation, learner));
  }
  await reconnectDevices(simulation);
  for (const device of simulation.devices) {
    for (const learner of device.learners) {
      if (listSignedOutLearners(device).includes(learner))
        await switchToLearner(simulation, device, learner);
      await assertDeviceMatchesModel(device, learner, serverRows.get(learner)!);
    }
  }
  assert.deepEqual(simulation.unexpectedErrors, []);
}

/** Rejects if a device or the server ends in a state that the model does not predict. */
export async function runSchedule(fixtures: Fixtures, seed: number): Promise<void> {
  const simulation = new Simulation(fixtures, seed);
  simulation.countEvent('schedules');
  try {
    await setUpSchedule(simulation, fixtures);
    const stepCount = simulation.random.nextInteger(30, 100);
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) await runRandomStep(simulation);
    await drainQueues(simulation);
    await sendRemainingWork(simulation);
    await assertConvergence(simulation);
  } finally {
    for (const { app } of simulation.devices) app.killAfter(0);
    for (const exchange of simulation.exchanges) exchange.fail();
  }
}
